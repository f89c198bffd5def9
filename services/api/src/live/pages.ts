import type { LiveReport } from './reports';

const escaped = (text: string): string =>
  text.replaceAll(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function page(title: string, header: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>${escaped(title)}</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/live/assets/page.css">
<header class="display">${escaped(header)}</header>
${body}
</html>`;
}

export const closedLinks = {
  expired: {
    status: 410,
    title: 'This link has expired',
    message: 'A live link works until 24 hours after the match.',
  },
  notFound: {
    status: 404,
    title: 'This link is not live',
    message:
      'The coach may have replaced it, or their phone has not found signal since they made it. This page opens the match by itself as soon as the link works.',
  },
};

export function closedPage(reason: keyof typeof closedLinks): string {
  const { title, message } = closedLinks[reason];
  const notice = `<main><section><h1 class="display">${title}</h1><p>${message}</p></section></main>`;
  const script =
    reason === 'notFound' ? '<script type="module" src="/live/assets/wait.js"></script>' : '';
  return page(title, 'Gainline', notice + script);
}

/** Holds the score for a first look. Its script draws the rest from `data-report`, and follows. */
export function matchPage(report: LiveReport): string {
  const { club, team, opponent, score, statusText } = report;
  return page(
    `${team} v ${opponent}`,
    club,
    `<main data-report="${escaped(JSON.stringify(report))}">
<section>
<h1 id="title" class="display">${escaped(`${team} v ${opponent}`)}</h1>
<p id="status" class="display">${statusText}</p>
<div class="board display" aria-live="polite" aria-atomic="true">
<p><span id="team">${escaped(team)}</span> <b id="us">${score.us}</b></p>
<p><span id="opponent">${escaped(opponent)}</span> <b id="them">${score.them}</b></p>
</div>
<p id="clock" class="display" role="timer"></p>
<p id="heard"></p>
<p id="dropped" role="status" hidden>Connection lost. Reconnecting…</p>
</section>
<section id="scores" hidden><h2 class="display">Scores</h2><ol></ol></section>
<section id="subs" hidden><h2 class="display">Subs</h2><ol></ol></section>
</main>
<script type="module" src="/live/assets/page.js"></script>`,
  );
}
