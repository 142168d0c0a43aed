import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Card } from '../../../design/Card';
import { PAPER_COLORS } from '../../../design/colors';
import { Icon } from '../../../design/Icon';
import { RADIUS, SPACING } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import { formatDate } from '../../../i18n/format';
import { useWorkflowContext } from '../../../shared/appContext';
import { useFileUri } from '../../../shared/useImageUri';
import type { SignatureRecord } from '../../../storage/schema/signatures';
import { deleteSignature } from '../../../workflows/pdfTools/signatures';
import { DeleteButton } from './DeleteButton';

interface SignatureCardProps {
  signature: SignatureRecord;
  onPick?(signature: SignatureRecord): void;
}

export function SignatureCard({ signature, onPick }: SignatureCardProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const uri = useFileUri(signature.imagePath);
  const label = t('tools.signatureLabel', { date: formatDate(signature.createdAt) });
  const image = uri && (
    <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.image} />
  );
  return (
    <Card style={styles.card}>
      {onPick ? (
        <Touchable label={label} style={styles.paper} onPress={() => onPick(signature)}>
          {image}
          <Icon name="forward" size={16} color={PAPER_COLORS.mutedInk} />
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label} style={styles.paper}>
          {image}
        </View>
      )}
      <DeleteButton
        label={t('tools.deleteSignature')}
        message={t('tools.deleteSignatureMessage')}
        deleteItem={() => deleteSignature(context, signature)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
  paper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    height: 76,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: PAPER_COLORS.page,
  },
  image: { flex: 1, height: '100%' },
});
