'worklet';

import { getDarknessBudget } from './opacity';

// Per thread colour: what suits a board whose thread runs out (`scarce`), and one that has thread to spare (`ample`).
//   minDarkness    target darkness of the highlights, which thread has to cross anyway
//   midtoneGain    slope of the tone curve
//   shadowGain     extra darkness in the deepest shadows, where thread mostly lands on other thread
//   shadowWeight   how much an error counts in the deepest shadows; 1 in the highlights
//   detailGain     amount of the unsharp mask
//   detailDamping  how far strong edges are held back so that they leave thread for faint ones
const PRESETS = {
  black: {
    scarce: {
      budget: 0.6,
      minDarkness: 0.26,
      midtoneGain: 1,
      shadowGain: 0.3,
      shadowWeight: 0.3,
      detailGain: 2.8,
      detailDamping: 2.8,
    },
    ample: {
      budget: 2,
      minDarkness: 0.3,
      midtoneGain: 1.05,
      shadowGain: 1.1,
      shadowWeight: 0.17,
      detailGain: 2.8,
      detailDamping: 2.8,
    },
  },
  white: {
    scarce: {
      budget: 1.7,
      minDarkness: 0.2,
      midtoneGain: 1,
      shadowGain: 0.9,
      shadowWeight: 0.4,
      detailGain: 3.2,
      detailDamping: 1.5,
    },
    ample: {
      budget: 5,
      minDarkness: 0.28,
      midtoneGain: 1.2,
      shadowGain: 1.8,
      shadowWeight: 0.3,
      detailGain: 4,
      detailDamping: 1,
    },
  },
};

/** Returns the parameters of the target image, interpolated between the two presets by the darkness budget. */
export function getTuning(settings) {
  const { scarce, ample } = PRESETS[settings.threadColour];
  const position = (getDarknessBudget(settings) - scarce.budget) / (ample.budget - scarce.budget);
  const fraction = Math.min(1, Math.max(0, position));
  return Object.fromEntries(
    Object.keys(scarce).map((name) => [name, scarce[name] + fraction * (ample[name] - scarce[name])]),
  );
}
