import type { ReportRequest, Review } from '@mileage/core/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Card, Column, Icon, Inline, Text } from '../ui';

const CHECKS = { trips: ['unclassified', 'withoutReason', 'withoutStreet'], charging: ['unpriced'] } as const;

interface ExportReviewProps {
  subject: ReportRequest['subject'];
  review: Review;
}

/** What an accountant would ask about, counted before the file is made. */
export function ExportReview({ subject, review }: ExportReviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {CHECKS[subject].map((check) => (
        <Inline key={check}>
          {review[check] > 0 ? (
            <Icon name="warning-outline" tone="warning" />
          ) : (
            <Icon name="checkmark-circle-outline" tone="success" />
          )}
          <Column grow>
            <Text>{t(`export.report.warnings.${check}`)}</Text>
          </Column>
          <Text variant="titleSmall" figures>
            {format.number(review[check])}
          </Text>
        </Inline>
      ))}
    </Card>
  );
}
