import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BriefcaseIcon, LightbulbIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAppSelector } from '../store/hooks';
import { useTargetTitle } from './hooks';
import type { Session } from './model';
import { selectBooster } from './selectors';
import { progressBar } from './StepFrame';

/** What to keep from a lesson or booster, and what to try at work. */
export function ClosingStep({
  session,
  onFinish,
}: {
  session: Session;
  onFinish(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { target } = session;
  const title = useTargetTitle(target);
  const lesson = useAppSelector((state) =>
    target.kind === 'lesson' ? state.library.lessons[target.lessonId] : undefined,
  );
  const booster = useAppSelector((state) =>
    target.kind === 'booster' ? selectBooster(state, target.boosterId) : undefined,
  );
  return (
    <Screen
      gap="lg"
      bar={progressBar(session)}
      footer={<Button label={t('player.finish')} onPress={onFinish} />}
    >
      <Text variant="headline" level={1}>
        {title}
      </Text>
      <Card>
        <ListRow
          icon={LightbulbIcon}
          tone="warning"
          title={t(lesson ? 'player.judgement' : 'player.takeaway')}
        />
        <Text>{lesson?.judgement ?? booster?.takeaway}</Text>
      </Card>
      {lesson && (
        <Card>
          <ListRow icon={BriefcaseIcon} tone="success" title={t('player.doToday')} />
          <Text>{lesson.doToday}</Text>
          {!session.isReplay && (
            <Text variant="small" tone="muted">
              {t('player.doTodayNote')}
            </Text>
          )}
        </Card>
      )}
    </Screen>
  );
}
