import { LIGHT_THEME as theme, PLATE } from '@/constants/theme';
import { createMarkup } from './createMarkup';

export const RECORD_STYLES = createMarkup`
  @page { size: A4; margin: 36pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${theme.text}; font: 13px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  @media screen { body { max-width: 760px; margin: auto; padding: 32px; } }
  h1, h2, p, dl, dd, figure { margin: 0; }
  h1 { font-size: 26px; font-weight: 900; }
  h2 { margin: 22px 0 8px; font-size: 16px; break-after: avoid; }
  header { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding-bottom: 14px; border-bottom: 3px solid ${theme.actionFill}; }
  footer { margin-top: 24px; }
  dl { display: grid; grid-template-columns: repeat(4, 1fr); gap: 10px 12px; padding: 14px; border-radius: 12px; background: ${theme.surface}; }
  dd, tfoot { font-weight: 700; }
  dt, th, footer, figcaption, .secondary { color: ${theme.textSecondary}; }
  dt, th, footer, figcaption { font-size: 11px; }
  table { width: 100%; border-collapse: collapse; }
  th, td { min-width: 90px; padding: 7px 10px 7px 0; border-bottom: 1px solid ${theme.border}; text-align: left; vertical-align: top; }
  tfoot { display: table-row-group; }
  tr, figure, .damage { break-inside: avoid; }
  figure { margin-bottom: 8px; text-align: center; }
  svg { width: 380px; max-width: 100%; }
  path { stroke: ${theme.textSecondary}; stroke-width: 0.6; stroke-linejoin: round; }
  text { fill: ${theme.onFill}; font-size: 10px; font-weight: 700; text-anchor: middle; }
  img { height: 130px; max-width: 100%; margin: 8px 8px 0 0; border-radius: 8px; object-fit: contain; }
  .panel { fill: ${theme.surface}; }
  .glass { fill: ${theme.borderStrong}; }
  .rubber { fill: ${theme.textSecondary}; }
  .plate { padding: 4px 14px; border: 2px solid ${PLATE.text}; border-radius: 8px; background: ${PLATE.background}; font-size: 26px; font-weight: 800; white-space: nowrap; }
  .date, .cost { white-space: nowrap; }
  .cost { padding-right: 0; text-align: right; }
  .damage { padding: 8px 0; border-bottom: 1px solid ${theme.border}; }
  .damage p { display: flex; justify-content: space-between; gap: 16px; }
  .repaired { color: ${theme.tones.success.text}; }
  .notice { margin-top: 8px; color: ${theme.tones.warning.text}; }
`;
