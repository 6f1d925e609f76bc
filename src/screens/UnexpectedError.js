import { Button } from '../components/Button';
import { HomeHeader } from '../components/designs/HomeHeader';
import { Message } from '../components/Message';
import { Screen } from '../components/Screen';
import { layout } from '../styles/theme';

/** The error boundary's fallback. Resetting the boundary mounts the navigator again at the designs list. */
export function UnexpectedErrorScreen({ resetErrorBoundary }) {
  return (
    <Screen header={<HomeHeader />} footer={<Button label="Back to my designs" onPress={resetErrorBoundary} />}>
      <Message
        icon="construct-outline"
        title="Something went wrong"
        text="Threadlight ran into an unexpected problem. Your designs and your progress are still saved."
        style={layout.fill}
      />
    </Screen>
  );
}
