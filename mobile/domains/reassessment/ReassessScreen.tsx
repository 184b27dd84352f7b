import { planToday } from '@career/rules/learner/state';
import { lastDateOf, reassessmentOpensOn } from '@career/rules/plan/calendar';
import { selfRatedSkills } from '@career/rules/report/assess';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FilterPills } from '@/components/FilterPills';
import { CalendarIcon, FlagIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { longDate } from '@/core/format';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { changeDraft } from '../onboarding/model';
import { ResumeForm, useResumeForm } from '../onboarding/ResumeForm';
import { backBar } from '../shell/back-bar';
import { FailureNotice } from '../shell/FailureNotice';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useAppDispatch, useAppSelector, useTask } from '../store/hooks';
import { reassess, type Way } from './repository';
import { RevisionScreen } from './RevisionScreen';
import { SelfRatings } from './SelfRatings';

export function ReassessScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const learner = usePlannedLearner();
  const today = planToday(learner, useNow().date);
  const { newResume, selfRatings } = useAppSelector((state) => state.draft);
  const opensOn = reassessmentOpensOn(learner.plan);
  const mayRate = today >= opensOn;
  const [way, setWay] = useState<Way>(mayRate && newResume.text === '' ? 'ratings' : 'resume');
  const form = useResumeForm(newResume);
  const task = useTask(reassess);

  const revision = learner.plan.revisions.at(-1);
  if (task.isSuccess && revision) return <RevisionScreen revision={revision} />;
  if (today > lastDateOf(learner.plan)) {
    return (
      <NotFoundScreen
        icon={FlagIcon}
        title={t('report.reassess.title')}
        text={t('report.reassess.ended')}
      />
    );
  }

  const skills = selfRatedSkills(learner.report);
  const unanswered =
    way === 'ratings' ? skills.filter(({ skillId }) => !selfRatings[skillId]).length : 0;
  const submit = (): void =>
    way === 'resume' ? form.submit(() => task.mutate(way)) : task.mutate(way);
  return (
    <Screen
      bar={backBar('/plan')}
      title={t('report.reassess.title')}
      subtitle={t('report.reassess.subtitle')}
      footer={
        <>
          <FailureNotice
            error={task.error}
            onRetry={submit}
            reassurance={t('report.reassess.untouched')}
          />
          <Button
            label={
              unanswered > 0
                ? t('report.reassess.unanswered', { count: unanswered })
                : t('report.reassess.submit')
            }
            disabled={unanswered > 0}
            loading={task.isPending}
            onPress={submit}
          />
        </>
      }
    >
      {mayRate ? (
        <FilterPills
          label={t('report.reassess.way')}
          options={(['ratings', 'resume'] as const).map((value) => ({
            value,
            label: t(`report.reassess.${value}`),
          }))}
          value={way}
          onChange={setWay}
        />
      ) : (
        <Notice
          icon={CalendarIcon}
          text={t('report.reassess.notYet', { date: longDate(opensOn) })}
        />
      )}
      {way === 'resume' ? (
        <ResumeForm
          {...form}
          resume={newResume}
          onChange={(resume) => dispatch(changeDraft({ newResume: resume, reassessmentId: null }))}
        />
      ) : (
        <SelfRatings
          skills={skills}
          ratings={selfRatings}
          onChange={(ratings) =>
            dispatch(changeDraft({ selfRatings: ratings, reassessmentId: null }))
          }
        />
      )}
    </Screen>
  );
}
