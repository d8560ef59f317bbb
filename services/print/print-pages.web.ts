import type { Size } from '@warehouse/core/labels/label-sheets';

const ID = 'printed-pages';
const ONLY_ON_PAPER = `<style>
  @media screen { #${ID} { display: none } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: #fff !important; color-scheme: light !important }
    body > :not(#${ID}) { display: none !important }
  }
</style>`;

/** Opens the browser's print dialog on some HTML. It joins the app's page, as phones do not print a frame alone. */
export async function printPages(pages: string, _paper: Size): Promise<void> {
  document.getElementById(ID)?.remove();
  const holder = Object.assign(document.createElement('div'), { id: ID, innerHTML: ONLY_ON_PAPER + pages });
  document.body.append(holder);
  // Android reports `afterprint` while its dialog can still lay the page out again, so the next touch clears it.
  window.addEventListener('pointerdown', () => holder.remove(), { once: true, capture: true });
  window.print();
}
