import * as v from 'valibot';

import { BOARD_LIMITS, SHAPES, THREAD_COLOURS } from '../board/boardSettings';
import { UNITS } from '../board/units';
import { PAPERS } from '../template/paper';
import { HANDS_FREE_SECONDS, SPEECH_RATE_LIMITS } from '../threading/stepTiming';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

function createRangeSchema({ min, max }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export const designSchema = v.object({
  id: v.string(),
  name: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
  sourceImagePath: v.string(),
  sourceImageSize: v.object({ width: v.number(), height: v.number() }),
  crop: v.object({ x: v.number(), y: v.number(), w: v.number(), h: v.number() }),
  shape: v.picklist(SHAPES),
  boardSizeMm: createRangeSchema(BOARD_LIMITS.boardSizeMm),
  nailCount: createRangeSchema(BOARD_LIMITS.nailCount),
  threadMm: createRangeSchema(BOARD_LIMITS.threadMm),
  threadColour: v.picklist(THREAD_COLOURS),
  maxLines: createRangeSchema(BOARD_LIMITS.maxLines),
  status: v.picklist(['draft', 'generating', 'ready', 'failed']),
  patternSummary: v.nullable(v.object({ lineCount: countSchema, checksum: v.string() })),
});

export const patternSchema = v.object({
  designId: v.string(),
  // The checksum in the design's patternSummary verifies the elements.
  sequence: v.custom(Array.isArray),
  lineCount: countSchema,
  stopReason: v.picklist(['maxLines', 'noImprovement']),
  threadLengthM: v.number(),
  estimatedHours: v.number(),
  generatorVersion: countSchema,
});

export const progressSchema = v.object({
  designId: v.string(),
  patternChecksum: v.string(),
  currentLine: countSchema,
  completed: v.boolean(),
  lastOpenedAt: v.string(),
  secondsPerLine: v.fallback(v.nullable(v.number()), null),
});

export const indexSchema = v.object({ designIds: v.array(v.string()) });

/** Each field falls back alone, so one bad value does not reset the others. */
export const settingsSchema = v.object({
  paper: v.fallback(v.picklist(PAPERS), 'A4'),
  units: v.fallback(v.picklist(UNITS), 'mm'),
  voiceEnabled: v.fallback(v.boolean(), true),
  speechRate: v.fallback(createRangeSchema(SPEECH_RATE_LIMITS), 1),
  volumeKeysEnabled: v.fallback(v.boolean(), true),
  handsFreeSeconds: v.fallback(createRangeSchema(HANDS_FREE_SECONDS), 8),
  hasSeenThreadingHelp: v.fallback(v.boolean(), false),
  adsRemoved: v.fallback(v.boolean(), false),
});

export const DEFAULT_SETTINGS = v.getFallbacks(settingsSchema);
