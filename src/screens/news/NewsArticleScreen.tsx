import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui/layout/Screen';

export const NewsArticleScreen = (): ReactElement => <Screen title="NewsArticle">{null}</Screen>;
