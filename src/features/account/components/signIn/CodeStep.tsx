import { formatPhone, SIGN_IN_LIMITS } from '@duocmua/domain/signIn';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CodeBoxes,
  Column,
  FaultLine,
  Note,
  Page,
  Row,
  Text,
} from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { useCodeEntry } from '../../hooks/useCodeEntry';

import { FailureNote } from './FailureNote';
import { ResendButton } from './ResendButton';

import type { AwaitedCode } from '../../services/signIn';
import type { ReactElement } from 'react';

const { codeLength: length, codeMinutes: minutes } = SIGN_IN_LIMITS;

type Props = { awaited: AwaitedCode; onChangeNumber(): void };

export function CodeStep({ awaited, onChangeNumber }: Props): ReactElement {
  const { t } = useTranslation();
  const { code, type, verify, resend } = useCodeEntry(awaited);
  const codeFault = verify.failure?.kind === 'invalid' ? verify.failure.fault : undefined;
  // Back, the phone's own included, goes one step back.
  usePreventRemove(true, onChangeNumber);

  const footer = (
    <>
      <FailureNote failure={codeFault ? null : (verify.failure ?? resend.failure)} />
      <Button
        label={t('common.continue')}
        busy={verify.isBusy}
        onPress={() => verify.run(code)}
      />
    </>
  );
  return (
    <>
      <StackHeader title={t('account.code.title')} />
      <Page footer={footer}>
        <Column gap="none">
          <Text color="inkSoft">{t('account.code.sentTo', { length })}</Text>
          <Row spread wrap>
            <Text variant="headline">{formatPhone(awaited.phone)}</Text>
            <Button
              small
              variant="link"
              label={t('account.code.changeNumber')}
              onPress={onChangeNumber}
            />
          </Row>
        </Column>
        <Column gap="sm">
          <CodeBoxes
            autoFocus
            label={t('account.code.label')}
            length={length}
            value={code}
            onChange={type}
            invalid={codeFault !== undefined}
          />
          <FaultLine fault={codeFault} />
        </Column>
        <ResendButton resendAt={awaited.resendAt} resend={resend} />
        <Note text={t('account.code.keepSecret', { minutes })} />
      </Page>
    </>
  );
}
