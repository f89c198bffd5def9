import { colors } from '@/constants/colors';
import { fonts } from '@/constants/typography';

// A phone prints from a web view that lacks the app's fonts, so each has the system's after it.
const text = `'${fonts.regular}', system-ui, sans-serif`;
const strong = `font-family: '${fonts.semibold}', system-ui, sans-serif; font-weight: 600; font-synthesis: none;`;
const display = `font-family: '${fonts.display}', 'Avenir Next Condensed', sans-serif-condensed, sans-serif; font-weight: 700; font-style: italic; font-synthesis: none; text-transform: uppercase;`;

/** Sizes in `em` follow the type size that the report chooses for its amount of text. */
export const reportStyles = `
@page { size: A4; margin: 12mm; }
.report { font-family: ${text}; line-height: 1.32; color: ${colors.text}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.report + .report { break-before: page; page-break-before: always; }
.report * { margin: 0; box-sizing: border-box; }
.report b { ${strong} }
.report small { font-size: 0.9em; color: ${colors.secondary}; }
.report header { display: flex; align-items: center; gap: 16px; padding-bottom: 8px; border-bottom: 3px solid ${colors.brand}; font-size: 13px; }
.report header > div:first-child { flex: 1; }
.report h1 { ${display} font-size: 32px; line-height: 1.05; }
.report h1.long { font-size: 20px; }
.report h2, .report thead th { ${display} font-size: 14px; letter-spacing: 0.6px; color: ${colors.secondary}; text-align: left; }
.report .average { text-align: center; font-size: 12px; }
.report .tile { ${display} display: inline-block; flex: none; min-width: 30px; padding: 2px 8px; border-radius: 6px; font-size: 20px; text-align: center; color: ${colors.inverse}; background: ${colors.brand}; transform: skewX(-8deg); }
.report .average .tile { font-size: 28px; padding: 2px 14px; background: ${colors.dark}; }
.report .overview { display: flex; align-items: center; gap: 20px; padding: 12px 0 16px; }
.report figure { flex: none; width: 310px; }
.report figcaption { text-align: center; font-size: 11px; color: ${colors.secondary}; }
.report figcaption svg { margin: 0 4px 2px 8px; }
.report .radar { position: relative; }
.report .radar svg { display: block; width: 100%; }
.report .radar div { position: absolute; display: flex; flex-direction: column; justify-content: center; text-align: center; font-size: 11px; line-height: 1.1; }
.report .radar span { ${display} font-size: 17px; }
.report .radar i { font-size: 13px; font-style: inherit; }
.report .up { color: ${colors.brand}; }
.report .down { color: ${colors.warning}; }
.report .words { flex: 1; display: grid; gap: 10px; }
.report .summary p { white-space: pre-line; }
.report ul { padding-left: 1.1em; }
.report .focus { padding: 8px 12px; border-radius: 8px; background: ${colors.brandTint}; }
.report .focus h2 { color: ${colors.brandDeep}; }
.report table { width: 100%; border-collapse: collapse; table-layout: fixed; font: inherit; }
.report thead th { padding: 0 0 4px; }
.report col { width: calc(40px + 11.5em); }
.report tbody th, .report td { padding: 0.55em 1em 0.55em 0; border-top: 1px solid ${colors.outline}; vertical-align: top; text-align: left; font-weight: inherit; }
.report td:last-child { padding-right: 0; }
.report .pillar { display: flex; align-items: flex-start; gap: 8px; padding-left: 2px; }
.report footer { padding-top: 6px; border-top: 1px solid ${colors.outline}; font-size: 10px; color: ${colors.secondary}; }
`;
