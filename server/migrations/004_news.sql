CREATE TABLE news_articles (
  id text PRIMARY KEY,
  title text NOT NULL,
  published_at timestamptz NOT NULL,
  image_path text,
  body_html text NOT NULL,
  link text,
  source_name text NOT NULL
);

CREATE INDEX news_articles_by_date ON news_articles (published_at DESC, id);
