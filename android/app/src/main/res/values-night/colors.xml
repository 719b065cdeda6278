<resources>
    <color name="page">#121212</color>
</resources>
