import { sum } from '@gainline/shared/evaluation/statistics';
import { radarFrame, radarLabelBox, radarShape } from '@gainline/shared/progress/radar-geometry';
import { pillarAverage, type Progress } from '@gainline/shared/progress/record';
import {
  changeInWords,
  focusOf,
  signedChange,
  spokenStandings,
  standingsOf,
  subAttributeStandings,
  type Standing,
} from '@gainline/shared/progress/standing';
import { dateInFull } from '@/components/progress/dates';
import { colors } from '@/constants/colors';
import { Markup, markup } from './markup';
import type { Report } from './report';
import { reportStyles } from './report-styles';

const MAX_SUMMARY_LINES = 8;
const MAX_GOALS = 4;

/** In pixels: A4 inside its margins, and the room there between the header and the footer. */
const PAGE_WIDTH = 700;
const BODY_HEIGHT = 890;

const latestLine = markup`stroke="${colors.brand}" stroke-width="2.5" stroke-linejoin="round"`;
const earlierLine = markup`stroke="${colors.secondary}" stroke-width="2" stroke-dasharray="4 3"`;

const direction = (change = 0): string => (change > 0 ? 'up' : change < 0 ? 'down' : '');

function radar({ seal, earlier, pillars }: Progress, standings: Standing[]): Markup {
  const labels = standings.map(({ pillar, band, change }) => {
    const box = Object.entries(radarLabelBox(pillar)).map((side) => `${side.join(':')};`);
    return markup`<div style="${box}">${pillar.name}<span>${band.level} <i class="${direction(change)}">${signedChange(change)}</i></span></div>`;
  });
  const key = (line: Markup, closedAt: number) =>
    markup`<svg width="18" height="4"><path d="M0 2H18" ${line}/></svg>${dateInFull(closedAt)}`;
  return markup`<figure>
    <div class="radar" role="img" aria-label="${spokenStandings(standings)}">
      <svg viewBox="${radarFrame.viewBox}" fill="none">
        <path d="${radarFrame.grid}" stroke="${colors.hairline}"/>
        <path d="${radarFrame.edge}" stroke="${colors.outline}"/>
        <path d="${radarShape(pillars, seal.finalBands)}" fill="${colors.brandBright}" fill-opacity="0.28" ${latestLine}/>
        ${earlier && markup`<path d="${radarShape(pillars, earlier.finalBands)}" ${earlierLine}/>`}
      </svg>${labels}
    </div>
    <figcaption>${key(latestLine, seal.closedAt)}${earlier && key(earlierLine, earlier.closedAt)}</figcaption>
  </figure>`;
}

function detailsOf({ pillar }: Standing, { seal }: Progress): string {
  return subAttributeStandings(pillar, seal.subAttributeMeans)
    .map(({ name, band }) => `${name}\u00a0${band.level}`)
    .join(' · ');
}

function pillarLine(standing: Standing, progress: Progress): Markup {
  const { pillar, band, change, next } = standing;
  return markup`<tr>
    <th scope="row"><div class="pillar"><span class="tile">${band.level}</span><div>
      <p><b>${pillar.name}</b></p>
      <p><small>${band.label}</small></p>
      ${change !== undefined && markup`<p><small><span class="${direction(change)}">${changeInWords(change)}</span></small></p>`}
    </div></div></th>
    <td><p>${band.descriptor}</p><p><small>${detailsOf(standing, progress)}</small></p></td>
    <td>${next?.descriptor ?? 'This is the top band. Keep it there, and help others to reach it.'}</td>
  </tr>`;
}

function goalLines(goals: Report['goals']): string[] {
  const lines = goals
    .slice(0, MAX_GOALS)
    .map(({ text, dueDate }) => (dueDate ? `${text} (by ${dateInFull(dueDate)})` : text));
  return goals.length > MAX_GOALS ? [...lines, `And ${goals.length - MAX_GOALS} more`] : lines;
}

/** Blank lines go, and a long run of short lines becomes a paragraph. No word is left out. */
function compact(summary: string): string {
  const lines = summary.split('\n').filter((line) => line.trim());
  return lines.join(lines.length > MAX_SUMMARY_LINES ? ' ' : '\n');
}

/**
 * The largest type, in pixels, at which the text should fill no more than the page. A phone cannot
 * measure the page before it prints, so this counts lines at an average width of letter.
 */
function typeSize(report: Report, standings: Standing[], paragraphs: string[]): number {
  const heightAt = (size: number): number => {
    const lines = (text: string, width: number) => Math.ceil((text.length * 0.6 * size) / width);
    const column = (PAGE_WIDTH - 40 - 13.5 * size) / 2;
    const rows = standings.map((standing) => {
      const { band, next } = standing;
      const now = lines(band.descriptor, column) + lines(detailsOf(standing, report), column);
      return 0.9 + Math.max(3, now, lines(next?.descriptor ?? '', column));
    });
    const words = sum(paragraphs.map((text) => lines(text, PAGE_WIDTH - 340)));
    return (
      1.32 * size * sum(rows) +
      Math.max(265, (report.goals.length > 0 ? 95 : 65) + 1.32 * size * words)
    );
  };
  let size = 14;
  while (heightAt(size) > BODY_HEIGHT) size -= 0.25;
  return size;
}

function page(report: Report): Markup {
  const { seal, earlier, pillars, playerName, sealedByName } = report;
  const standings = standingsOf(pillars, seal.finalBands, earlier?.finalBands);
  const focus = focusOf(standings);
  const summary = compact(seal.summary);
  const step = focus?.next?.descriptor ?? '';
  const isStepAGoal = report.goals.some(({ text }) => text === step);
  const goals = goalLines(report.goals.filter(({ text }) => text !== step));
  const size = typeSize(report, standings, [...summary.split('\n'), step, ...goals]);
  const footnotes = [
    `Sealed ${dateInFull(seal.sealedAt)}${sealedByName ? ` by ${sealedByName}` : ''}`,
    report.pending && 'Seal pending',
    earlier && `Change is since ${dateInFull(earlier.closedAt)}`,
    `Bands run from 1 to 5, on version ${seal.standardVersion} of the program's Standard`,
  ];

  return markup`<article class="report" style="font-size:${size}px">
    <header>
      <div>
        <h2>${report.programName} · Player report</h2>
        <h1 class="${playerName.length > 36 && 'long'}">${playerName}</h1>
        <p><small>${report.identity} · ${dateInFull(seal.closedAt)}</small></p>
      </div>
      <div class="average"><span class="tile">${pillarAverage(seal).toFixed(1)}</span><p><small>Pillar average</small></p></div>
    </header>
    <section class="overview">
      ${radar(report, standings)}
      <div class="words">
        ${summary && markup`<div class="summary"><h2>From your coaches</h2><p>${summary}</p></div>`}
        ${focus?.next && markup`<div class="focus"><h2>${isStepAGoal ? 'Your goal' : 'Start here'} · ${focus.pillar.name} ${focus.band.level} to ${focus.next.level}</h2><p>${focus.next.descriptor}</p></div>`}
        ${goals.length > 0 && markup`<div><h2>${isStepAGoal ? 'Also working on' : 'Your goals'}</h2><ul>${goals.map((goal) => markup`<li>${goal}</li>`)}</ul></div>`}
      </div>
    </section>
    <table>
      <col>
      <thead><tr><th>Pillar</th><th>Where you are</th><th>Your next step</th></tr></thead>
      <tbody>${standings.map((standing) => pillarLine(standing, report))}</tbody>
    </table>
    <footer>${footnotes.filter(Boolean).join(' · ')}</footer>
  </article>`;
}

/** An A4 page for each report, as a fragment of HTML with its styles and no script. */
export function reportsHtml(reports: readonly Report[]): string {
  return markup`<style>${new Markup(reportStyles)}</style>${reports.map(page)}`.html;
}
