CREATE TABLE terminals (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  name VARCHAR(60) NOT NULL,
  lat DOUBLE NOT NULL,
  lon DOUBLE NOT NULL,
  avg_speed_kmh INT NOT NULL,
  time_zone VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  api_key_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (id),
  UNIQUE KEY terminals_api_key_hash (api_key_hash),
  CONSTRAINT terminals_positive_speed CHECK (avg_speed_kmh > 0)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
