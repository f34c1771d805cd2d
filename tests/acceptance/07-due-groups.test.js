import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';

test('lists one entry in each of the four due groups', async () => {
  const appContext = await createTestContext();
  const dueDatesByTitle = { Tent: null, Drill: '2027-01-17', Ladder: '2027-01-10', Book: '2027-01-09' };
  for (const [title, dueOn] of Object.entries(dueDatesByTitle)) {
    await createTestEntry(appContext, { kind: 'item', title, lentOn: '2027-01-01', dueOn });
  }

  await renderApp(appContext);

  const texts = screen.getAllByText(/^(Overdue|Due today|Upcoming.*|Undated|Tent|Drill|Ladder|Book)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Overdue',
    'Book',
    'Due today',
    'Ladder',
    'Upcoming · next 14 days',
    'Drill',
    'Undated',
    'Tent',
  ]);
});
