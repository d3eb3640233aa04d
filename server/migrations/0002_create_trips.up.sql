CREATE TABLE trips (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  terminal_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  ctg CHAR(11) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  taxpayer_ids JSON NOT NULL,
  carrier_tax_id CHAR(11) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  plate VARCHAR(7) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  product VARCHAR(60) NOT NULL,
  carrier_name VARCHAR(120) NOT NULL,
  driver_name VARCHAR(80) NOT NULL,
  -- Empty until the first booking. It has no foreign key, because bookings already references trips.
  current_booking_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL DEFAULT '',
  is_open BOOLEAN NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (id),
  UNIQUE KEY trips_ctg (ctg),
  KEY trips_plate (plate, is_open),
  CONSTRAINT trips_terminal FOREIGN KEY (terminal_id) REFERENCES terminals (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
