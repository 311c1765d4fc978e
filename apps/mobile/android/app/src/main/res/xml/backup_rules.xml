<!-- Android 8 has no end-to-end encrypted backup. -->
<full-backup-content>
    <exclude domain="database" path="." />
    <exclude domain="external" path="." />
    <exclude domain="file" path="." />
    <exclude domain="root" path="." />
    <exclude domain="sharedpref" path="." />
</full-backup-content>
