import { storedFields } from '../../functions/src/experts/store';
import { expect, test, unique } from '../support/flows';
import { controlsOf } from '../support/flows/controls';
import { choosePlant } from '../support/flows/diagnosis';
import { makeQuestion, questionWith } from '../support/questions';

const ANSWER = 'Cắt bỏ lá bệnh và khơi rãnh thoát nước.';
const ONLY_PHOTO = { position: 1, total: 1 };

// Each flow has a crop to itself, so that no inbox holds another's questions.
const expertIn = crop => ({ roles: ['farmer', 'expert'], crops: [crop] });
const rowOf = (page, hasText) => page.getByTestId('question').filter({ hasText });

test('acceptance 11: a question claimed for 49 hours is open again on refresh', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const [asker, holder, other] = await Promise.all(
    [{ crops: ['tea'] }, expertIn('tea'), expertIn('tea')].map(makeMember),
  );
  const history = { asked: 50, claimed: 1, by: holder };
  const { id, text } = await makeQuestion(admin.db, asker, history);
  // More than a page of each kind of expired question lies ahead of it.
  const expired = [{ asked: 400 }, { asked: 400, claimed: 100, by: holder }];
  await Promise.all(
    Array.from({ length: 44 }, (_none, at) =>
      makeQuestion(admin.db, asker, expired[at % 2]),
    ),
  );
  const live = await makeQuestion(admin.db, asker);
  const phone = await openApp({ as: other, path: '/inbox' });
  const { page, t } = phone;
  const { button, tab } = controlsOf(phone);
  await expect(rowOf(page, live.text)).toBeVisible();
  await expect(rowOf(page, text)).toHaveCount(0);

  const { claimedAt, openFrom } = questionWith(asker, { ...history, claimed: 49 });
  await admin.db.doc(`questions/${id}`).update(storedFields({ claimedAt, openFrom }));
  await button('common.refresh').click();

  await expect(rowOf(page, text)).toContainText(t('experts.state.open'));
  await rowOf(page, text).locator(button('experts.claimQuestion.label')).click();
  await expect(rowOf(page, text)).toHaveCount(0);
  await tab('experts.inbox.mine.label').click();
  await expect(rowOf(page, text)).toContainText(t('experts.state.claimed'));
});

test("a lapse never loses the expert's typed answer", async ({
  openApp,
  makeMember,
  admin,
}) => {
  const [asker, expert, rival] = await Promise.all(
    [{ crops: ['rubber'] }, expertIn('rubber'), expertIn('rubber')].map(makeMember),
  );
  const { id } = await makeQuestion(admin.db, asker, {
    asked: 50,
    claimed: 1,
    by: expert,
  });
  const rewrite = history =>
    admin.db
      .doc(`questions/${id}`)
      .set(storedFields(questionWith(asker, { asked: 50, ...history })));
  const phone = await openApp({ as: expert, path: `/questions/${id}/answer` });
  const { button, field, text } = controlsOf(phone);
  await field('experts.answer.label').fill(ANSWER);

  await rewrite({ claimed: 0, by: rival });
  await button('experts.answer.send').click();
  await expect(button('common.copy')).toBeVisible();
  await expect(text('experts.fault.taken')).toBeVisible();
  await expect(field('experts.answer.label')).toHaveValue(ANSWER);

  await rewrite({ claimed: 49, by: rival });
  await phone.restart(`/questions/${id}`);
  await button('experts.answer.openDraft').click();
  await button('experts.answer.claimAndSend').click();
  await expect(button('experts.markAnswerFinal.label')).toBeVisible();
  await expect(phone.page.getByText(ANSWER)).toBeVisible();
});

test('a question goes from hand-off to closed', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const farmerPhone = await openApp({
    as: await makeMember({ crops: ['banana'] }),
    path: '/diagnose',
  });
  const farmer = controlsOf(farmerPhone);
  const question = unique('Lá chuối có vệt nâu');
  await choosePlant(farmerPhone, [{ label: 'sigatoka', confidence: 0.64 }]);
  await farmer.button('diagnosis.run').click();
  await farmer.button('diagnosis.askExpert').click();
  await farmer.field('experts.question').fill(question);
  await farmer.button('experts.send').click();
  await expect(farmer.text('experts.next.open.title')).toBeVisible();
  const { docs } = await admin.db
    .collection('questions')
    .where('text', '==', question)
    .get();
  await admin.db.doc(`diagnoses/${docs[0].get('diagnosisId')}`).delete({ exists: true });

  const expertPhone = await openApp({
    as: await makeMember(expertIn('banana')),
    path: '/inbox',
    language: 'en',
  });
  const expert = controlsOf(expertPhone);
  await expertPhone.page.getByText(question).click();
  await expect(expertPhone.page.getByText('Sigatoka leaf spot: 64%')).toBeVisible();
  await expect(expert.button('photos.view', ONLY_PHOTO).locator('img')).toHaveJSProperty(
    'naturalWidth',
    400,
  );
  await expert.button('experts.claimQuestion.label').click();
  await expert.field('experts.followUp.write').fill('Chụp thêm mặt dưới lá nhé');
  await expert.button('common.send').click();

  await expect(farmerPhone.page.getByTestId('followUp')).toContainText('mặt dưới lá');
  await farmer.button('photos.add').click();
  await farmerPhone.choosePhotos(farmer.button('photos.choose'));
  await farmer.button('common.send').click();
  await expect(
    expertPhone.page
      .getByTestId('followUp')
      .locator(expert.button('photos.view', ONLY_PHOTO)),
  ).toBeVisible();

  await expert.button('experts.answer.write').click();
  await expert.field('experts.answer.label').fill('Đây là bệnh đốm lá.');
  await expert.button('experts.answer.send').click();
  await expert.button('common.edit').click();
  await expert.field('experts.answer.label').fill(ANSWER);
  await expert.button('experts.answer.send').click();
  await expert.button('experts.markAnswerFinal.label').click();
  await expert.button('experts.markAnswerFinal.confirm').click();
  await expect(expert.text('experts.answer.final')).toBeVisible();
  await expect(expert.button('common.edit')).toHaveCount(0);

  await farmer.button('experts.closeQuestion.label').click();
  await farmer.button('experts.closeQuestion.confirm').click();
  await expect(farmer.text('experts.step.closed')).toBeVisible();
  await expect(farmerPhone.page.getByText(ANSWER)).toBeVisible();
  await expect(farmer.field('experts.followUp.write')).toHaveCount(0);

  await expert.field('experts.followUp.write').fill('Chúc vườn mau khỏe');
  await expert.button('common.send').click();
  await expect(expert.text('experts.followUp.unsent')).toBeVisible();
  await expect(expert.text('experts.fault.closed')).toBeVisible();
});
