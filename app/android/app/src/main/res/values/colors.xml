<resources>
    <color name="brand">#226854</color>
</resources>
