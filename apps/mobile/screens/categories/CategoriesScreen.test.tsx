import { DEFAULT_CATEGORIES } from '@tallypaw/domain/documents/category';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { fill, press } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/render-screen';
import { CategoriesScreen } from './CategoriesScreen';
import { CategoryEditorScreen } from './CategoryEditorScreen';

// Jest's views have no native tag, so Reanimated warns that it cannot follow the scroll offset.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

async function renderCategories(seed = {}) {
  const routes = { CategoryEditor: CategoryEditorScreen };
  const result = await renderScreen(<CategoriesScreen />, { seed, routes });
  return { ...result, listCategories: () => result.session.getState().categories };
}

describe('CategoriesScreen', () => {
  it('adds a category at the end', async () => {
    const { listCategories } = await renderCategories();
    await press('Add a category');
    await fill('Name', 'Beans');
    for (const name of ['Brown', 'Coffee', 'Save']) await press(name);
    const expected = { name: 'Beans', icon: 'coffee', color: '#A9774B', sortOrder: 12 };
    await waitFor(() => expect(listCategories().at(-1)).toMatchObject(expected));
  });

  it('adds one category on a double tap', async () => {
    const { listCategories } = await renderCategories();
    await press('Add a category');
    await fill('Name', 'Beans');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Beans');
    expect(listCategories()).toHaveLength(13);
  });

  it('sends only the changed field of a rename', async () => {
    const { session } = await renderCategories();
    await press('Dining');
    await fill('Name', 'Eating out');
    await press('Save');
    await screen.findByText('Eating out');
    expect(session.getState().outbox[0].mutation.changes).toEqual({ name: 'Eating out' });
  });

  it('keeps the typed name when the save fails', async () => {
    const { services } = await renderCategories();
    await press('Add a category');
    await fill('Name', 'Beans');
    services.storage.remainingWriteCount = 0;
    await press('Save');
    await screen.findByText(/couldn’t be saved/);
    expect(screen.getByDisplayValue('Beans')).toBeOnTheScreen();
  });

  it('asks before closing a changed form', async () => {
    const { services } = await renderCategories();
    await press('Add a category');
    await fill('Name', 'Beans');
    await press('Close');
    await waitFor(() =>
      expect(services.dialogs.requests).toMatchObject([{ title: 'Discard changes?' }]),
    );
  });

  it('reorders by a screen-reader action', async () => {
    const { listCategories } = await renderCategories();
    const row = await screen.findByRole('button', { name: 'Dining' });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
    await waitFor(() => expect(listCategories()[0].id).toBe('dining'));
  });

  it('archives a category', async () => {
    await renderCategories();
    for (const name of ['Travel', 'Archive category']) await press(name);
    expect(await screen.findByRole('button', { name: 'Restore Travel' })).toBeOnTheScreen();
  });

  it('restores an archived category', async () => {
    const categories = [{ ...DEFAULT_CATEGORIES[0], isArchived: true }];
    const { listCategories } = await renderCategories({ categories });
    await press('Restore Groceries');
    await waitFor(() => expect(listCategories()[0].isArchived).toBe(false));
  });

  it('does not archive the last active category', async () => {
    const categories = DEFAULT_CATEGORIES.slice(1).map((category) => ({
      ...category,
      isArchived: true,
    }));
    await renderCategories({ categories });
    await press('Groceries');
    expect(await screen.findByRole('button', { name: 'Archive category' })).toBeDisabled();
  });
});
