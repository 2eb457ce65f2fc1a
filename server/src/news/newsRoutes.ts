import {idParameterSchema} from '@apobell/contract/fields';
import {Hono} from 'hono';
import type {Pool} from 'pg';

import {sendError} from '../http/errorResponses';
import {parsePath} from '../http/requestValidation';
import {findArticle, listArticles} from './newsRepository';

export const createNewsRoutes = (pool: Pool): Hono =>
  new Hono()
    .get('/', async context => context.json(await listArticles(pool)))
    .get('/:id', async context => {
      const {id} = parsePath(context, idParameterSchema);
      const article = await findArticle(pool, id);
      return article
        ? context.json(article)
        : sendError(context, 'not_found', `No article has the id ${id}`);
    });
