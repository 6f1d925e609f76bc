import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Message } from '../Message';

const ERROR_MESSAGES = {
  libraryDenied: {
    icon: 'images-outline',
    title: 'Photo access is off',
    text: 'Allow Threadlight to see your photos in Settings, then come back.',
  },
  cameraDenied: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    text: 'Allow Threadlight to use the camera in Settings, then come back.',
  },
  noCamera: {
    icon: 'camera-outline',
    title: 'No camera app found',
    text: 'Choose a photo from your library instead.',
  },
  notRecovered: {
    icon: 'alert-circle-outline',
    title: 'Your photo didn’t come through',
    text: 'Your phone closed Threadlight while you were getting it. Take or choose the photo again.',
  },
  unreadable: {
    icon: 'alert-circle-outline',
    title: 'That photo can’t be opened',
    text: 'The file is damaged or isn’t a picture. Try another photo, or a screenshot of this one.',
  },
  tooLarge: {
    icon: 'expand-outline',
    title: 'That photo is too large',
    text: 'It has more than 250 megapixels. Try a smaller copy, or a screenshot of it.',
  },
  storageFull: {
    icon: 'file-tray-full-outline',
    title: 'Your phone is full',
    text: 'There is no room to keep the photo. Free up some space, then try again.',
  },
};

/** Says why there is no photo and what to do next. `errorType` is a key of ERROR_MESSAGES. */
export function PhotoError({ errorType, style }) {
  const { icon, title, text } = ERROR_MESSAGES[errorType];
  useAnnouncement(`${title}. ${text}`);

  return <Message icon={icon} title={title} text={text} style={style} />;
}
