<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Whatever is not included stays out of the backup. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="personal.db" />
        <include domain="database" path="personal.db-journal" />
        <include domain="database" path="personal.db-wal" />
        <include domain="file" path="photos" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="personal.db" />
        <include domain="database" path="personal.db-journal" />
        <include domain="database" path="personal.db-wal" />
        <include domain="file" path="photos" />
    </device-transfer>
</data-extraction-rules>
