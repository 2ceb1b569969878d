import { sumOf } from '@wholesale/rules';

function unbreakableRuns(blocks) {
  const runs = [];
  blocks.forEach((block, index) => {
    if (blocks[index - 1]?.keepWithNext) runs[runs.length - 1].push(block);
    else runs.push([block]);
  });
  return runs;
}

const heightOf = (page) =>
  sumOf(
    page.map((block, index) => {
      const opensSection = page[index - 1]?.section !== block.section;
      return block.height + (opensSection ? (block.headingHeight ?? 0) : 0);
    }),
    (height) => height,
  );

/**
 * Deals blocks of `{ section, height, headingHeight?, keepWithNext? }` onto pages, in order and
 * never split. A section's heading takes room again on each page that the section reaches.
 */
export function paginate(blocks, { firstRoom, laterRoom }) {
  const pages = [[]];
  for (const run of unbreakableRuns(blocks)) {
    const page = pages[pages.length - 1];
    const room = pages.length === 1 ? firstRoom : laterRoom;
    if (heightOf([...page, ...run]) <= room) page.push(...run);
    else pages.push(run);
  }
  return pages;
}
