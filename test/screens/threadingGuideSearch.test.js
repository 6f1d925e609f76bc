import { screen } from '@testing-library/react-native';

import { getInstructionText, readStoredProgress, renderGuide } from '../support/guideActions';
import { pressControl, typeText } from '../support/renderApp';
import { createTestPattern } from '../support/seedDesign';

const SEQUENCE = [0, 75, 172, 21, 90, 140, 33, 85, 172, 60, 110];

async function openSearch() {
  const services = await renderGuide({
    design: { pattern: createTestPattern({ lineCount: 10, sequence: SEQUENCE }) },
    progress: { currentLine: 7 },
  });
  await pressControl('Guide options');
  await pressControl('Lost your place?');
  return services;
}

async function searchByNails(previousNail, lastNail) {
  const services = await openSearch();
  await typeText('Nail before', previousNail);
  await typeText('Last nail', lastNail);
  return services;
}

async function searchByLineNumber(text) {
  await openSearch();
  await pressControl('By line number', 'radio');
  await typeText('Line number', text);
}

const getContinueButton = () => screen.getByRole('button', { name: /^Continue/ });

it('opens from the message that says where the thread hangs', async () => {
  await renderGuide();
  await pressControl('Not there?');
  expect(screen.getByLabelText('Last nail')).toBeOnTheScreen();
});

describe('by last nails', () => {
  it('shows the result without moving', async () => {
    const services = await searchByNails('172', '21');
    expect(screen.getByText('That was line 3. Next is nail 90.')).toBeOnTheScreen();
    await pressControl('Close');
    expect(readStoredProgress(services).currentLine).toBe(7);
  });

  it('continues from the line after the two nails', async () => {
    const services = await searchByNails('172', '21');
    await pressControl('Continue from line 4');
    expect(getInstructionText()).toBe('Line 4: nail 21 → nail 90');
    expect(readStoredProgress(services).currentLine).toBe(4);
    expect(services.speech.getSpokenTexts().at(-1)).toBe('Line 4. From nail 21 to nail 90');
  });

  it.each([
    [110, 0],
    [111, 1],
  ])(
    'with the guide on line %i, gives a match on line 10 %i warnings about distance',
    async (currentLine, expected) => {
      await renderGuide({ progress: { currentLine } });
      await pressControl('Not there?');
      await typeText('Nail before', '133');
      await typeText('Last nail', '170');
      expect(screen.queryAllByText(/^That is a long way from line/)).toHaveLength(expected);
    },
  );

  it('offers to swap nails that were entered in reverse', async () => {
    await searchByNails('21', '172');
    expect(getContinueButton()).toBeDisabled();
    await pressControl('Swap the nails');
    expect(getContinueButton()).toHaveTextContent('Continue from line 4');
  });

  it('says when no line joins the nails', async () => {
    await searchByNails('5', '6');
    expect(screen.getByText(/^No line joins nails 5 and 6/)).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  it('names the range for a nail that the board does not have', async () => {
    await searchByNails('75', '200');
    expect(screen.getByText('Nail 0–199')).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  it('finishes the design from its last two nails', async () => {
    await searchByNails('60', '110');
    await pressControl('Finish');
    expect(screen.getByText('Tie off at nail 110')).toBeOnTheScreen();
  });

  it('keeps the nails while the other mode is shown', async () => {
    await searchByNails('172', '21');
    await pressControl('By line number', 'radio');
    await pressControl('By last nails', 'radio');
    expect(screen.getByLabelText('Last nail')).toHaveDisplayValue('21');
  });
});

describe('by line number', () => {
  it('shows the line before moving to it', async () => {
    await searchByLineNumber('5');
    expect(screen.getByText('Line 5 runs from nail 90 to nail 140.')).toBeOnTheScreen();
    await pressControl('Continue from line 5');
    expect(getInstructionText()).toBe('Line 5: nail 90 → nail 140');
  });

  it.each(['0', '11', '2.5'])('names the range for line "%s"', async (text) => {
    await searchByLineNumber(text);
    expect(screen.getByText('Line 1–10')).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });
});
