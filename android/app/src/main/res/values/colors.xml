<resources>
    <color name="page">#f5f5f5</color>
    <color name="accent">#1976d2</color>
</resources>
