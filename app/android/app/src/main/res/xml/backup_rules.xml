<?xml version="1.0" encoding="utf-8"?>
<!-- The logbook and aircraft are backed up. The session token's key never leaves the phone, so its store is not. -->
<full-backup-content>
    <exclude domain="file" path="datastore" />
    <exclude domain="sharedpref" path="." />
</full-backup-content>
