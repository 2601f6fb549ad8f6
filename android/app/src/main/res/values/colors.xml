<resources>
    <color name="body">#17171C</color>
    <color name="yellow">#FFD02E</color>
</resources>
