import { screen } from 'expo-router/testing-library';
import { renderApp } from '../../../test/renderApp';
test('x', async () => { await renderApp('/profile'); expect(screen.getByRole('heading', {name:'Profile'})).toBeOnTheScreen(); });
