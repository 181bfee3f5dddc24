import { describeNotification } from './describeNotification';

it.each([
  [{ targetType: 'photo' }, '/my-photos'],
  [{ targetType: 'photo', challengeId: 'c1' }, '/challenge/c1'],
  [{ targetType: 'review' }, '/my-reviews'],
  [{ targetType: 'reply', reviewId: 'r1' }, '/review/r1'],
])('opens hidden content %j at %s', (content, href) => {
  const payload = { kind: 'moderation', action: 'hide', placeName: null, content };

  expect(describeNotification(payload, 'en')).toMatchObject({
    title: `Your ${content.targetType} was hidden after several flags`,
    href,
  });
});

it.each([
  [undefined, 'New reply to your review'],
  [true, 'New reply in a conversation you joined'],
])('describes a reply whose isFollowUp is %s', (isFollowUp, title) => {
  expect(describeNotification({ kind: 'reply', isFollowUp }, 'en').title).toBe(title);
});
