import { readFileSync } from 'node:fs';

import type { SampleBlock, SampleContent } from './sampleContent';

function embedFont(weight: number, name: string): string {
  const path = require.resolve(
    `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
  );
  const source = `url(data:font/ttf;base64,${readFileSync(path).toString('base64')})`;
  return `@font-face { font-family: Inter; font-weight: ${weight}; src: ${source} }`;
}

function renderRow(cells: string[], rowIndex: number): string {
  const tag = rowIndex === 0 ? 'th' : 'td';
  return `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
}

function renderBlock(block: SampleBlock): string {
  if (block.kind === 'table') return `<table>${block.rows.map(renderRow).join('')}</table>`;
  const tag = { title: 'h1', heading: 'h2', paragraph: 'p' }[block.kind];
  return `<${tag}>${block.text}</${tag}>`;
}

export function renderPageHtml(content: SampleContent, pageIndex: number): string {
  return `<section style="--accent: #${content.accentColor}">
    <header><b>${content.organization}</b><span>${content.date}</span></header>
    ${content.pages[pageIndex].map(renderBlock).join('')}
    <footer>${pageIndex + 1} / ${content.pages.length}</footer>
  </section>`;
}

export function renderStyles(fontSizePoints: number): string {
  return `<style>
    ${embedFont(400, 'Regular')} ${embedFont(700, 'Bold')}
    @page { size: A4; margin: 0 }
    body { margin: 0; font: ${fontSizePoints}pt/1.5 Inter; font-feature-settings: 'calt' 0; color: #16181d }
    section { position: relative; box-sizing: border-box; width: 210mm; height: 296.5mm; padding: 22mm }
    header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 0.7em;
      margin-bottom: 2em; border-bottom: 1.5pt solid var(--accent) }
    header b { font-size: 1.3em; color: var(--accent) }
    h1 { font-size: 1.8em; margin: 0 0 0.6em }
    h2 { font-size: 1.2em; margin: 1.4em 0 0.35em }
    p { margin: 0 0 1.1em }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; margin: 1.4em 0 }
    th, td { border: 0.9pt solid #666c78; padding: 0.45em 0.7em; text-align: left }
    th { background: #edf0f5 }
    footer { position: absolute; inset: auto 0 14mm; text-align: center; color: #444 }
  </style>`;
}

/** A wooden desk under a lamp, 900 x 1200 CSS pixels, with one page lying on it. */
export function renderDeskHtml(pageHtml: string, transform: string): string {
  return `<div style="position: relative; width: 900px; height: 1200px; overflow: hidden;
      background: #5a4030; perspective: 1100px">
    <svg width="900" height="1200" style="position: absolute; opacity: 0.4">
      <filter id="grain">
        <feTurbulence type="fractalNoise" baseFrequency="0.06 0.002" numOctaves="3" seed="4" />
        <feColorMatrix values="0 0 0 0 0.1  0 0 0 0 0.05  0 0 0 0 0.02  1.6 0 0 0 -0.4" />
      </filter>
      <rect width="900" height="1200" filter="url(#grain)" />
    </svg>
    <div style="position: absolute; left: 53px; top: 39px; background: #f4f1ea;
      box-shadow: 3px 6px 14px #0008; transform: ${transform}">${pageHtml}</div>
    <div style="position: absolute; inset: 0;
      background: radial-gradient(circle at 35% 30%, #0000 10%, #0006 100%)"></div>
  </div>`;
}
