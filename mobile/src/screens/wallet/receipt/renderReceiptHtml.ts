import { lightTheme } from '../../../constants/theme';
import type { ReceiptRow } from './useReceipt';

const { colors } = lightTheme;

const STYLES = `
  body { max-width: 420px; margin: 48px auto; font: 15px/1.5 -apple-system, Roboto, sans-serif; color: ${colors.text}; }
  h1 { margin: 0; padding-bottom: 16px; border-bottom: 4px solid ${colors.accent}; color: ${colors.header}; }
  table { width: 100%; padding: 12px 0; border-bottom: 1px solid ${colors.border}; }
  td { padding: 4px 0; vertical-align: top; overflow-wrap: anywhere; }
  td + td { text-align: right; font-weight: 700; }
  .total { font-size: 20px; font-weight: 700; }
  small, p { display: block; white-space: pre-line; color: ${colors.textMuted}; }
`;

type ReceiptDocument = { title: string; sections: ReceiptRow[][]; footer: string };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderRow({ label, value, hint = '', isTotal }: ReceiptRow): string {
  return `<tr class="${isTotal ? 'total' : ''}">
    <td>${escapeHtml(label)}<small>${escapeHtml(hint)}</small></td><td>${escapeHtml(value)}</td>
  </tr>`;
}

export function renderReceiptHtml({ title, sections, footer }: ReceiptDocument): string {
  return `<!doctype html>
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>${STYLES}</style>
    <h1>${escapeHtml(title)}</h1>
    ${sections.map((rows) => `<table>${rows.map(renderRow).join('')}</table>`).join('')}
    <p>${escapeHtml(footer)}</p>`;
}
