botanical: Asparagus officinalis
family: Asparagaceae
group: vegetable
life: perennial
part: leaf
sun: full
frost: hardy
waterEveryDays: 7
soilPh: [6.5, 7.5]
spacingCm: 40
depthCm: 18
weeks:
  plantOut: [-4, 0]
problems: [leaf-beetles, rust, fusarium-wilt, slugs]
text:
  en:
    name: Asparagus
    synonyms: []
    care: Take no spears for the first two years, and afterwards stop cutting at midsummer. The fern feeds next year's crop, so leave it until it yellows.
    sowing: Spread one-year crowns over a ridge in a trench, and fill in as they grow.
    soil: Sandy, deep and cleared of every perennial weed.
    toxic: The red berries upset the stomachs of grazing animals.
  es:
    name: Espárrago
    synonyms: [Esparraguera]
    care: No cortes turiones los dos primeros años, y después para al empezar el verano. El follaje alimenta la próxima cosecha; déjalo hasta que amarillee.
    sowing: Extiende garras de un año sobre un lomo dentro de la zanja y rellena según crezcan.
    soil: Arenoso, profundo y limpio de toda hierba vivaz.
    toxic: Sus bayas rojas causan trastornos digestivos al ganado.
  fr:
    name: Asperge
    synonyms: []
    care: Ne cueillez rien les deux premières années, puis arrêtez au début de l'été. Le feuillage nourrit la récolte suivante ; laissez-le jusqu'à ce qu'il jaunisse.
    sowing: Étalez des griffes d'un an sur un ados au fond d'une tranchée, et comblez à mesure.
    soil: Sableux, profond et débarrassé de toute vivace.
    toxic: Ses baies rouges donnent des troubles digestifs au bétail.
  de:
    name: Spargel
    synonyms: [Grünspargel]
    care: In den ersten zwei Jahren nicht stechen und später zur Sonnenwende aufhören. Das Kraut nährt die nächste Ernte und bleibt, bis es vergilbt.
    sowing: Einjährige Wurzelstöcke im Graben über einen kleinen Damm breiten und nach und nach auffüllen.
    soil: Sandig, tiefgründig und frei von Wurzelunkräutern.
    toxic: Die roten Beeren verursachen bei Weidetieren Verdauungsstörungen.
  pt:
    name: Aspargo
    synonyms: [Espargo]
    care: Não colha nos dois primeiros anos e, depois, pare no início do verão. A folhagem alimenta a próxima safra; deixe-a até amarelar.
    sowing: Abra garras de um ano sobre um montinho dentro da vala e vá cobrindo conforme crescem.
    soil: Arenoso, profundo e livre de todo mato perene.
    toxic: As bagas vermelhas causam distúrbios digestivos nos animais de pasto.
  it:
    name: Asparago
    synonyms: []
    care: Non raccogliere turioni nei primi due anni, poi fermati a inizio estate. La chioma nutre il raccolto successivo; lasciala finché ingiallisce.
    sowing: Allarga zampe di un anno su un dosso dentro la fossa e colma man mano che crescono.
    soil: Sabbioso, profondo e ripulito da ogni infestante perenne.
    toxic: Le bacche rosse causano disturbi digestivi agli animali al pascolo.
  tr:
    name: Kuşkonmaz
    synonyms: [Tilkişen]
    care: İlk iki yıl sürgün kesmeyin, sonrasında da yaz başında hasadı bırakın. Yeşil aksam gelecek ürünü besler; sararana dek dokunmayın.
    sowing: Bir yaşındaki pençeleri hendek içindeki sırta yayın ve büyüdükçe toprak ekleyin.
    soil: Kumlu, derin ve çok yıllık otlardan tümüyle arındırılmış toprak.
    toxic: Kırmızı meyveleri otlayan hayvanlarda sindirim bozukluğu yapar.
  ar:
    name: هليون
    synonyms: [سكوم, أسبرجس]
    care: لا تُجنى المهاميز في أول عامين، وبعدهما يوقف الجني مع بداية الصيف. المجموع الخضري يغذي محصول العام التالي فيُترك حتى يصفر.
    sowing: تُفرد تيجان بعمر سنة فوق حدبة داخل خندق، ويُردم كلما نمت.
    soil: تربة رملية عميقة خالية من كل عشب معمر.
    toxic: ثماره الحمراء تسبب اضطرابات هضمية لحيوانات الرعي.
