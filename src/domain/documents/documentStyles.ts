import { html } from './html';

// All text is dark, so that it stays readable on a printer that omits backgrounds. The print web
// view cannot use the app's bundled font, so the text is set in the system font.
export const DOCUMENT_STYLES = html`<style>
  @page {
    margin: 36pt;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font:
        10px Roboto,
        Helvetica,
        Arial,
        sans-serif;
      color: #566766;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      13px/1.45 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: #10201f;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  header,
  .headline {
    display: flex;
    justify-content: space-between;
    gap: 32px;
  }
  header {
    padding-bottom: 18px;
    border-bottom: 2px solid #0b6e69;
  }
  h1,
  .figure {
    font-size: 30px;
    line-height: 1.2;
    font-weight: 700;
    letter-spacing: -0.6px;
    color: #0a3f3d;
  }
  h2,
  .name {
    font-size: 18px;
    line-height: 1.35;
    font-weight: 600;
  }
  h2 {
    margin: 24px 0 2px;
    break-after: avoid;
  }
  .practice {
    text-align: right;
  }
  .headline {
    align-items: center;
  }
  .breakdown {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 48px;
    margin-top: 14px;
    padding-top: 14px;
    border-top: 1px solid #a9d3cf;
  }
  .summary {
    margin: 22px 0 8px;
    padding: 20px 22px;
    border-radius: 18px;
    background: #ddf1ee;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr,
  .totals,
  footer {
    break-inside: avoid;
  }
  .totals,
  footer {
    break-before: avoid;
  }
  th,
  td {
    padding: 7px 0;
    border-bottom: 1px solid #e0e6e6;
    text-align: left;
    vertical-align: baseline;
  }
  th + th,
  td + td {
    padding-left: 20px;
  }
  th,
  footer {
    font-size: 12px;
    font-weight: 500;
  }
  th,
  footer,
  .muted {
    color: #566766;
  }
  th,
  .nowrap,
  .amount {
    flex: none;
    white-space: nowrap;
  }
  .amount {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .reserved {
    width: 32%;
  }
  .detail {
    display: inline-block;
    font-size: 12px;
  }
  .totals {
    width: auto;
    min-width: 45%;
    margin-left: auto;
  }
  section .totals {
    width: 100%;
  }
  .totals tr:last-child td {
    border: 0;
    font-size: 18px;
    font-weight: 700;
  }
  footer {
    margin-top: 20px;
    padding: 12px 16px;
    border-radius: 14px;
    background: #f4f6f6;
  }
</style>`;
