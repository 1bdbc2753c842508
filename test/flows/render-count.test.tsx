import { Text, View } from 'react-native';

import { buildProject } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';

test("saving a log renders that project's card once, and no other card", async () => {
  await renderApp({
    data: { projects: [buildProject(), buildProject({ id: 'project-2', title: 'Winter Essays' })] },
  });
  await pressButton('Log words for The Salt Orchard');
  enterText('Number of words added', '640');
  // React Native's Jest preset makes Text a class component. A card's title renders whenever the card does.
  const renderText = jest.spyOn(Text.prototype, 'render');

  await pressButton('Save');

  const countCardRenders = (title) =>
    renderText.mock.contexts.filter(({ props }) => props.children === title && props.numberOfLines === 2)
      .length;
  expect(countCardRenders('The Salt Orchard')).toBe(1);
  expect(countCardRenders('Winter Essays')).toBe(0);
});

test('saving a log and closing its sheet render the donut once', async () => {
  await renderApp({ data: { projects: [buildProject()] }, path: '/projects/project-1?sheet=log' });
  enterText('Number of words added', '640');
  const renderView = jest.spyOn(View.prototype, 'render');

  await pressButton('Save');

  expect(renderView.mock.contexts.filter(({ props }) => props.role === 'img')).toHaveLength(1);
});
