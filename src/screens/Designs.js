import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { DesignDialog } from '../components/designs/DesignDialog';
import { DesignList } from '../components/designs/DesignList';
import { EmptyDesigns } from '../components/designs/EmptyDesigns';
import { HomeHeader } from '../components/designs/HomeHeader';
import { Loading } from '../components/Loading';
import { Message } from '../components/Message';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useAdBanner } from '../hooks/useAdBanner';
import { useDesignList } from '../hooks/useDesignList';
import { useDesignMenu } from '../hooks/useDesignMenu';
import { useRecoveredPhoto } from '../hooks/useRecoveredPhoto';
import { layout } from '../styles/theme';

function describeUnreadableDesigns(designCount) {
  return designCount === 1
    ? 'One design couldn’t be read. It is still stored on this phone.'
    : `${designCount} designs couldn’t be read. They are still stored on this phone.`;
}

function LoadedDesigns({ entries, unreadableCount, loadDesigns }) {
  useRecoveredPhoto();
  const { dialog, showDesignMenu, closeDialog } = useDesignMenu();
  const banner = useAdBanner();
  const insets = useSafeAreaInsets();
  const notice =
    unreadableCount > 0 ? (
      <Notice
        tone="warning"
        message={describeUnreadableDesigns(unreadableCount)}
        action={{ label: 'Try again', onPress: loadDesigns }}
      />
    ) : null;

  // The bottom inset stays outside the banner, so that a banner that fails to render changes no layout.
  return (
    <View style={[layout.fill, { paddingBottom: insets.bottom }]}>
      {entries.length > 0 ? (
        <DesignList entries={entries} notice={notice} onShowMenu={showDesignMenu} />
      ) : (
        <EmptyDesigns notice={notice} />
      )}
      <ErrorBoundary fallback={null}>{banner}</ErrorBoundary>
      <DesignDialog dialog={dialog} onClose={closeDialog} />
    </View>
  );
}

export function DesignsScreen({ navigation }) {
  const { status, ...list } = useDesignList();
  const header = <HomeHeader onOpenSettings={() => navigation.navigate('Settings')} />;

  if (status === 'failed') {
    return (
      <Screen header={header} footer={<Button label="Try again" onPress={list.loadDesigns} />}>
        <Message
          icon="file-tray-outline"
          title="Designs couldn’t be read"
          text="Your phone’s storage didn’t answer. Nothing has been changed or deleted."
          style={layout.fill}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isFixed>
      {status === 'loading' ? <Loading label="Loading your designs" /> : <LoadedDesigns {...list} />}
    </Screen>
  );
}
