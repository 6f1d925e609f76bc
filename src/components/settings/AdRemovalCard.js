import { StyleSheet, View } from 'react-native';

import { useAdRemoval } from '../../hooks/useAdRemoval';
import { colors, radii, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { BrandFan } from '../BrandFan';
import { Button } from '../Button';
import { Notice } from '../Notice';

const STATUS_NOTICES = {
  purchased: { tone: 'success', message: 'Purchase complete.' },
  restored: { tone: 'success', message: 'Your purchase is restored.' },
  cancelled: {
    tone: 'success',
    icon: 'information-circle-outline',
    message: 'Purchase cancelled. You weren’t charged.',
  },
  pending: {
    tone: 'warning',
    icon: 'time-outline',
    message: 'Your payment is waiting for approval. Once it goes through, tap Restore purchase.',
  },
  notFound: { tone: 'warning', message: 'This store account has no purchase to restore.' },
  failed: { tone: 'error', message: 'That didn’t go through, so the ads stay for now.', canRetry: true },
  unreachable: { tone: 'error', message: 'The store can’t be reached. Check your connection.', canRetry: true },
  unavailable: { tone: 'info', message: 'Purchases aren’t available in this version.' },
};

function getTagline(adsRemoved, product) {
  if (adsRemoved) return 'Thank you for supporting Threadlight.';
  return product.status === 'unavailable'
    ? 'Any photo, any size, unlimited designs.'
    : 'One payment removes the ads for good.';
}

function getPurchaseLabel({ status, price }) {
  if (status === 'loading') return 'Getting the price';
  return status === 'available' ? `Remove ads · ${price}` : 'Remove ads';
}

export function AdRemovalCard() {
  const { adsRemoved, product, request, reloadProduct, callStore } = useAdRemoval();
  const runningMethod = request?.status === 'running' ? request.method : null;
  const notice = STATUS_NOTICES[request ? request.status : product.status];
  const retryAction = { label: 'Try again', onPress: request ? () => callStore(request.method) : reloadProduct };

  return (
    <View style={styles.card}>
      <BrandFan width={190} height={110} />
      <AppText role="heading" variant="heading" color={colors.onDark}>
        {adsRemoved ? 'Ads removed' : 'Everything is free'}
      </AppText>
      <AppText variant="small" color={colors.onDarkMuted} style={styles.text}>
        {getTagline(adsRemoved, product)}
      </AppText>
      {notice && <Notice {...notice} action={notice.canRetry && retryAction} />}
      {!adsRemoved && product.status !== 'unavailable' && (
        <View>
          <Button
            label={getPurchaseLabel(product)}
            variant={product.status === 'available' ? 'accent' : 'dark'}
            isBusy={product.status === 'loading' || runningMethod === 'purchase'}
            onPress={() => callStore('purchase')}
          />
          <Button
            label="Restore purchase"
            variant="textOnDark"
            isBusy={runningMethod === 'restore'}
            onPress={() => callStore('restore')}
            style={styles.restoreButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.darkBackground,
  },
  text: { marginRight: spacing.lg, marginBottom: spacing.xs },
  restoreButton: { marginBottom: -spacing.md },
});
