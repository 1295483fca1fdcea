import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { doNothing } from 'remeda';

const OpenSheetIdsContext = createContext<readonly string[]>([]);
const SetOpenSheetIdsContext =
  createContext<Dispatch<SetStateAction<readonly string[]>>>(doNothing());

/** Renders open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetProvider({
  children,
  overlay,
}: PropsWithChildren<{ overlay: ReactNode }>): ReactNode {
  const [openSheetIds, setOpenSheetIds] = useState<readonly string[]>([]);
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <OpenSheetIdsContext value={openSheetIds}>
        <PortalProvider>
          <View aria-hidden={openSheetIds.length > 0} collapsable={false} style={{ flex: 1 }}>
            {children}
          </View>
        </PortalProvider>
        {overlay}
      </OpenSheetIdsContext>
    </SetOpenSheetIdsContext>
  );
}

/** Returns the ids of the open sheets, topmost last. */
export function useOpenSheetIds(): readonly string[] {
  return use(OpenSheetIdsContext);
}

export function useSheetRegistration(sheetId: string): void {
  const setOpenSheetIds = use(SetOpenSheetIdsContext);
  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setOpenSheetIds, sheetId]);
}
