DROP TABLE climbs;
