<!-- From Android 12, allowBackup="false" no longer stops the copy to a new phone, which would send the outbox twice. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
