import { DEFAULT_CATEGORIES } from '../documents/category';
import { createCategoryFormSchema } from './category-form';

function parseName(name, otherCategories = DEFAULT_CATEGORIES) {
  const values = { name, icon: 'tag', color: '#2FA866', isEssential: false };
  return createCategoryFormSchema(otherCategories, String).safeParse(values);
}

describe('createCategoryFormSchema', () => {
  it('trims the name', () => {
    expect(parseName('  Coffee ').data.name).toBe('Coffee');
  });

  it('refuses a blank name', () => {
    expect(parseName('   ').error.issues[0].message).toBe('nameRequired');
  });

  it('refuses a name that differs from another only by case', () => {
    expect(parseName('DINING').error.issues[0].message).toBe('nameTaken');
  });

  it('reports a duplicate of an archived category separately', () => {
    const archivedCategory = { ...DEFAULT_CATEGORIES[0], isArchived: true };
    expect(parseName('Groceries', [archivedCategory]).error.issues[0].message).toBe('nameArchived');
  });
});
