<?xml version="1.0" encoding="utf-8"?>
<!-- The same as backup_rules, for Android 12 and later. A token copied to another phone could not be decrypted there. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="datastore" />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="datastore" />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
