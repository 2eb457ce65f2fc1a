<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Whatever is not included stays out of the backup. -->
<full-backup-content>
    <include domain="database" path="personal.db" />
    <include domain="database" path="personal.db-journal" />
    <include domain="database" path="personal.db-wal" />
    <include domain="file" path="photos" />
</full-backup-content>
