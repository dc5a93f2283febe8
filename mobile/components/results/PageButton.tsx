import { useTranslation } from 'react-i18next';
import { failureText } from '../../lib/api/failure-text';
import { useOnline } from '../../lib/query/online';
import type { Results } from '../../lib/results/use-results';
import { Button, Notice, Text } from '../ui';

export function PageButton({ direction, results }: { direction: 'earlier' | 'later'; results: Results }) {
  const { t } = useTranslation();
  const online = useOnline();
  const earlier = direction === 'earlier';
  const fetchPage = earlier ? results.fetchPreviousPage : results.fetchNextPage;

  if (!(earlier ? results.hasPreviousPage : results.hasNextPage)) {
    return (
      <Text variant="small" color="muted" centered>
        {t(`results.noMore.${direction}`)}
      </Text>
    );
  }

  const busy = earlier ? results.isFetchingPreviousPage : results.isFetchingNextPage;
  const failed = earlier ? results.isFetchPreviousPageError : results.isFetchNextPageError;
  return (
    <>
      {failed && !busy && (
        <Notice
          announced
          tone="critical"
          text={failureText(t, results.error)}
          action={{ label: t('common.retry'), onPress: fetchPage }}
        />
      )}
      <Button
        variant="text"
        icon={earlier ? 'chevron-up' : 'chevron-down'}
        label={t(`results.${direction}`)}
        busy={busy}
        disabled={!online}
        onPress={() => fetchPage()}
      />
    </>
  );
}
