import { useTranslation } from 'react-i18next';
import EmphasizedText from '../../components/EmphasizedText';
import { truncateInlineText } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';

/** Reads the parsed `input` back as one sentence, or says what is still missing. */
export default function ReadBackSentence({ input, errors }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatTitle } = useFormatters();
  const isMoney = input.kind === 'money';

  if (isMoney ? errors.amount : errors.title) {
    return <EmphasizedText text={t('quickAdd.subjectHint', { context: input.kind })} phrases={[]} />;
  }
  if (!input.person)
    return <EmphasizedText text={t('quickAdd.personHint', { context: input.direction })} phrases={[]} />;

  const name = truncateInlineText(input.person.name);
  const subject = isMoney ? formatAmount(input.amountMinor, input.currency) : truncateInlineText(formatTitle(input));
  const sentence = t(`quickAdd.sentence.${input.direction}.${input.kind}`, {
    context: input.dueOn ? 'dated' : undefined,
    name,
    subject,
    date: input.dueOn && formatDate(input.dueOn, 'weekday'),
  });
  return <EmphasizedText text={sentence} phrases={[subject, name]} />;
}
