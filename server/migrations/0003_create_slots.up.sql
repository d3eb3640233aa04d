CREATE TABLE slots (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  terminal_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- date, start_time and end_time are in the terminal's time zone. starts_at and ends_at are in UTC.
  date DATE NOT NULL,
  start_time CHAR(5) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  end_time CHAR(5) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  starts_at DATETIME NOT NULL,
  ends_at DATETIME NOT NULL,
  capacity INT NOT NULL,
  booked INT NOT NULL DEFAULT 0,
  is_closed BOOLEAN NOT NULL DEFAULT FALSE,
  is_manual BOOLEAN NOT NULL DEFAULT FALSE,
  PRIMARY KEY (id),
  UNIQUE KEY slots_start (terminal_id, date, start_time),
  CONSTRAINT slots_terminal FOREIGN KEY (terminal_id) REFERENCES terminals (id),
  CONSTRAINT slots_not_overbooked CHECK (booked BETWEEN 0 AND capacity),
  CONSTRAINT slots_positive_duration CHECK (ends_at > starts_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
