import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TouchableCard } from '../../../design/Card';
import { Text } from '../../../design/Text';
import { createStyles } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { PRO_LIMITS, type ProductId } from '../../../domain/credits';
import type { Product } from '../../../services/billing';

const MONTHS_PER_YEAR = 12;

/** Rounds down, so that the claim is never more than the saving. */
function getYearlySavingPercent(products: Product[]): number {
  const monthly = products.find((product) => product.productId === 'pro_monthly');
  const yearly = products.find((product) => product.productId === 'pro_yearly');
  if (!monthly || !yearly) return 0;
  return Math.floor(100 - (100 * yearly.price) / (MONTHS_PER_YEAR * monthly.price));
}

interface ProductCardsProps {
  products: Product[];
  selectedId: ProductId;
  disabled: boolean;
  onSelect(productId: ProductId): void;
}

export function ProductCards({
  products,
  selectedId,
  disabled,
  onSelect,
}: ProductCardsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = getYearlySavingPercent(products);

  function renderProduct({ productId, localizedPrice }: Product): ReactElement {
    const isSelected = productId === selectedId;
    const name = t(`paywall.name_${productId}`);
    const terms = t(`paywall.terms_${productId}`, PRO_LIMITS);
    const saving = productId === 'pro_yearly' && percent > 0 && t('paywall.saving', { percent });
    return (
      <TouchableCard
        key={productId}
        role="radio"
        aria-checked={isSelected}
        label={[name, localizedPrice, terms, saving].filter(Boolean).join(', ')}
        isSelected={isSelected}
        disabled={disabled}
        onPress={() => onSelect(productId)}
        style={styles.card}
      >
        <Text variant="strong">{name}</Text>
        <Text variant="headline" weight="heavy">
          {localizedPrice}
        </Text>
        <Text variant="footnote" color="secondary">
          {terms}
        </Text>
        {saving && (
          <View style={styles.saving}>
            <Text variant="badge" color="onAccent" maxFontSizeMultiplier={1.3}>
              {saving}
            </Text>
          </View>
        )}
      </TouchableCard>
    );
  }

  return (
    <View role="radiogroup" style={styles.cards}>
      {products.map(renderProduct)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cards: { flexDirection: 'row', gap: 10, marginTop: SPACING.xs },
  card: { flex: 1, gap: 2, padding: 14, borderWidth: 2 },
  saving: {
    position: 'absolute',
    top: -13,
    end: 10,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent.base,
  },
}));
