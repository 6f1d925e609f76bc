import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeBoardSize } from '../../board/describeBoard';
import { describeCurrentLine, getDesignState } from '../../board/designState';
import { colors, layout, sizes, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { DesignThumbnail } from './DesignThumbnail';

const MAX_THUMBNAIL_SIZE = 104;
const THUMBNAIL_WIDTH_FRACTION = 0.25;

function getStatusLine(entry) {
  switch (getDesignState(entry)) {
    case 'draft':
      return { text: 'Draft, not generated yet', color: colors.textMuted };
    case 'failed':
      return { text: 'Generation failed', color: colors.error };
    case 'empty':
      return { text: 'No lines to thread', color: colors.onWarningSurface };
    case 'ready':
      return { text: 'Ready to start', color: colors.success };
    case 'finished':
      return { text: 'Finished', color: colors.success, bar: { fraction: 1, color: colors.success } };
    default: {
      const fraction = entry.progress.currentLine / entry.design.patternSummary.lineCount;
      return { text: `Resume · ${describeCurrentLine(entry)}`, color: colors.text, bar: { fraction } };
    }
  }
}

export const DesignCard = memo(function DesignCard({ entry, units, onOpen, onRetry, onShowMenu }) {
  const { design } = entry;
  const thumbnailSize = Math.min(
    MAX_THUMBNAIL_SIZE,
    Math.round(useWindowDimensions().width * THUMBNAIL_WIDTH_FRACTION),
  );
  const status = getStatusLine(entry);
  const sizeText = describeBoardSize(design, units);
  return (
    <View style={layout.card}>
      <Touchable
        aria-label={`${design.name}, ${sizeText}, ${status.text}`}
        onPress={() => onOpen(design.id)}
        onLongPress={() => onShowMenu(entry)}
        style={[layout.row, styles.content]}
      >
        <DesignThumbnail design={design} size={thumbnailSize} />
        <View style={[layout.fill, styles.details]}>
          <AppText variant="heading" numberOfLines={2} isCompact style={styles.name}>
            {design.name}
          </AppText>
          <AppText variant="small" color={colors.textMuted} isCompact>
            {sizeText}
          </AppText>
          {status.bar && <ProgressBar {...status.bar} />}
          <AppText variant="small" weight="medium" color={status.color} isCompact>
            {status.text}
          </AppText>
        </View>
      </Touchable>
      {design.status === 'failed' && (
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          onPress={() => onRetry(design.id)}
          style={[styles.retry, { marginLeft: thumbnailSize + spacing.md + spacing.lg }]}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${design.name}`}
        color={colors.textMuted}
        onPress={() => onShowMenu(entry)}
        style={styles.menuButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  details: { gap: spacing.xs, paddingLeft: spacing.xs },
  name: { marginRight: sizes.touchTarget - spacing.md },
  retry: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.lg,
    marginTop: -spacing.md,
    marginBottom: spacing.md,
  },
  menuButton: { position: 'absolute', top: 0, right: 0 },
});
