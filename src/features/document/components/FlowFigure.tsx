import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { IconTile } from '../../../design/IconTile';
import type { Figure } from '../../../domain/blocks';
import { useWorkflowContext } from '../../../shared/appContext';
import { getFigurePath } from '../../../workflows/pageImages';
import type { PageViewProps } from '../pageView';

export function FlowFigure({
  figure,
  view: { document, page },
}: {
  figure: Figure;
  view: PageViewProps;
}): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const { data: uri } = useQuery({
    queryKey: ['figure', page.id, figure.anchor],
    async queryFn() {
      const path = await getFigurePath(context, document, page, figure.anchor);
      return path && context.files.getUri(path);
    },
  });
  const size = { width: figure.width, aspectRatio: figure.width / Math.max(1, figure.height) };
  return (
    <View
      accessible
      role="img"
      aria-label={t('document.picture')}
      style={[styles.figure, uri !== null && size]}
    >
      {uri ? (
        <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.image} />
      ) : (
        <IconTile icon="fileImage" tone="neutral" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    maxWidth: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: { width: '100%', height: '100%' },
});
