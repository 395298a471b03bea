kind: disease
text:
  en:
    name: Verticillium wilt
    signs: Lower leaves develop yellow wedges and flag by day, or single branches die with streaked wood.
    remedy: Remove sick plants or dead limbs and follow with cereals or onions. Keep strawberries and young trees off former potato, tomato or cotton ground.
  es:
    name: Verticilosis
    signs: Las hojas bajas muestran cuñas amarillas y decaen de día, o mueren ramas sueltas con la madera veteada.
    remedy: Retira plantas enfermas o ramas secas y sigue con cereales o cebolla. No pongas fresas ni árboles jóvenes donde hubo patata, tomate o algodón.
  fr:
    name: Verticilliose
    signs: Les feuilles basses jaunissent en coin et fanent le jour, ou des branches isolées meurent, le bois strié.
    remedy: Retirez plants malades et bois mort, puis cultivez céréales ou oignons. Évitez fraisiers et jeunes arbres après pomme de terre, tomate ou coton.
  de:
    name: Verticillium-Welke
    signs: Untere Blätter vergilben keilförmig und schlappen tagsüber, oder einzelne Äste sterben mit streifigem Holz ab.
    remedy: Kranke Pflanzen und tote Äste entfernen, danach Getreide oder Zwiebeln anbauen. Erdbeeren und Jungbäume nicht nach Kartoffeln oder Tomaten setzen.
  pt:
    name: Murcha de verticílio
    signs: As folhas baixas ganham cunhas amarelas e murcham de dia, ou ramos isolados morrem com o lenho estriado.
    remedy: Retire plantas doentes ou ramos secos e siga com cereais ou cebola. Não ponha morangos nem árvores novas onde houve batata, tomate ou algodão.
  it:
    name: Verticilliosi
    signs: Le foglie basse ingialliscono a cuneo e cedono di giorno, o singoli rami seccano col legno striato.
    remedy: Elimina piante malate e rami morti e fai seguire cereali o cipolle. Evita fragole e giovani alberi dopo patata, pomodoro o cotone.
  tr:
    name: Verticillium solgunluğu
    signs: Alt yapraklar kama biçiminde sararır ve gündüz sarkar ya da odunu çizgilenen tek tek dallar kurur.
    remedy: Hasta bitkileri ve kuru dalları uzaklaştırıp ardından tahıl veya soğan ekin. Patates, domates ya da pamuk yerine çilek ve fidan dikmeyin.
  ar:
    name: الذبول الفرتيسيليومي
    signs: تصفرّ الأوراق السفلى على شكل إسفين وتتهدل نهارًا، أو تموت أفرع منفردة وخشبها مخطط.
    remedy: أزل النباتات المريضة والأفرع الميتة وأتبعها بحبوب أو بصل. لا تغرس الفراولة أو الأشجار الفتية بعد بطاطس أو طماطم أو قطن.
