import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import type {NewsStackParams} from '../../features/navigation/routes';
import {NewsArticleScreen} from '../../screens/news/NewsArticleScreen';
import {NewsScreen} from '../../screens/news/NewsScreen';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createNativeStackNavigator<NewsStackParams>();

export const NewsStack = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="News" getComponent={() => NewsScreen} />
    <Stack.Screen name="NewsArticle" getComponent={() => NewsArticleScreen} />
  </Stack.Navigator>
);
