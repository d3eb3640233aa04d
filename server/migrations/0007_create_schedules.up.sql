CREATE TABLE schedules (
  terminal_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  entries JSON NOT NULL,
  PRIMARY KEY (terminal_id),
  CONSTRAINT schedules_terminal FOREIGN KEY (terminal_id) REFERENCES terminals (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
