import { Button } from '../components/Button';
import { GenerationProgress } from '../components/board/GenerationProgress';
import { MissingPattern } from '../components/detail/MissingPattern';
import { Screen } from '../components/Screen';
import { useDesign } from '../hooks/useDesign';
import { useGeneration } from '../hooks/useGeneration';

export function GeneratingScreen({ navigation, route }) {
  const { designId } = route.params;
  const { design } = useDesign(designId);
  const { phase, sequence, errorMessage, cancelGeneration, restartGeneration } = useGeneration(designId);

  if (phase === 'preparing' || phase === 'running') {
    return (
      <Screen
        title="Generating"
        hasBackButton={false}
        footer={<Button label="Cancel" variant="secondary" onPress={cancelGeneration} />}
      >
        <GenerationProgress design={design} sequence={sequence} isPreparing={phase === 'preparing'} />
      </Screen>
    );
  }

  const isFailed = phase === 'failed';
  const footer = (
    <>
      <Button label={isFailed ? 'Retry' : 'Generate again'} onPress={restartGeneration} />
      <Button
        label="Edit settings"
        variant="secondary"
        onPress={() => navigation.navigate('BoardSettings', { designId })}
      />
    </>
  );
  return (
    <Screen title={design.name} footer={footer}>
      <MissingPattern
        design={design}
        title={isFailed ? 'Generation failed' : 'Cancelled'}
        text={errorMessage ?? 'This design is saved as a draft.'}
      />
    </Screen>
  );
}
