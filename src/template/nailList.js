import { normaliseName } from '../board/boardForm';
import { describeNumbering, getBoardFacts } from './boardFacts';

const NAILS_PER_ROW = 10;
const NAILS_PER_GROUP = 5;
const ROWS_PER_BLOCK = 10;
const NAIL_COLUMN_WIDTH = 3;

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function formatRow(nails, rowIndex, lineNumberWidth) {
  const firstLine = rowIndex * NAILS_PER_ROW + 1;
  const range = `${firstLine}-${firstLine + nails.length - 1}`.padStart(2 * lineNumberWidth + 1);
  const groups = splitIntoChunks(nails, NAILS_PER_GROUP).map((group) =>
    group.map((nail) => String(nail).padStart(NAIL_COLUMN_WIDTH)).join(' '),
  );
  return `${range}:  ${groups.join('   ')}`;
}

/** Returns the paragraphs that list `sequence`. Line n ends at `sequence[n]`, as in the threading guide. */
function formatSequence([firstNail, ...nails]) {
  if (nails.length === 0) return ['This pattern has no lines.'];
  const lineNumberWidth = String(nails.length).length;
  const rows = splitIntoChunks(nails, NAILS_PER_ROW).map((row, index) => formatRow(row, index, lineNumberWidth));
  return [
    `Tie the thread to nail ${firstNail}, then take it round each nail in turn.\nEach row starts with its line numbers.`,
    ...splitIntoChunks(rows, ROWS_PER_BLOCK).map((block) => block.join('\n')),
    `Tie off at nail ${nails[nails.length - 1]}.`,
  ];
}

/** Returns the threading order of `pattern` as plain text, below the name and board values of `design`. */
export function createNailList({ design, pattern }) {
  const facts = [
    ...getBoardFacts({ ...design, threadLengthM: pattern.threadLengthM }),
    { label: 'Lines', value: pattern.lineCount },
  ];
  const paragraphs = [
    `${normaliseName(design.name)}\nThreadlight nail list`,
    facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    describeNumbering(design.shape),
    ...formatSequence(pattern.sequence),
  ];
  return `${paragraphs.join('\n\n')}\n`;
}
