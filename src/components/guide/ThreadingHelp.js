import { TipList } from './TipList';

const TIPS = [
  {
    icon: 'hand-left-outline',
    title: 'One nail at a time',
    text: 'Take the thread to the nail you hear, then tap anywhere or press a volume button for the next one.',
  },
  {
    icon: 'refresh',
    title: 'Wrap the same way every time',
    text: 'Go clockwise round each nail, snug but not tight. Slide the thread down when a nail fills up.',
  },
  {
    icon: 'moon-outline',
    title: 'Pause for the night',
    text: 'Wind the thread round the last nail a few times and tape it to the edge. Your place is saved at every step.',
  },
  {
    icon: 'link-outline',
    title: 'Mend a break',
    text: 'Unwind to a nail and knot the new thread on there. Then use “Lost your place?” in the options to find that line.',
  },
];

export function ThreadingHelp() {
  return <TipList tips={TIPS} />;
}
