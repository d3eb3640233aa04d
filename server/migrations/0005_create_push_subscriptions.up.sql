CREATE TABLE push_subscriptions (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  taxpayer_id CHAR(11) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  token VARCHAR(512) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  platform ENUM('ios', 'android') NOT NULL,
  language CHAR(2) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (taxpayer_id, token),
  UNIQUE KEY push_subscriptions_id (id),
  KEY push_subscriptions_token (token)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
