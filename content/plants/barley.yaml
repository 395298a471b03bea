botanical: Hordeum vulgare
family: Poaceae
group: grain
life: annual
part: fruit
sun: full
frost: hardy
harvest: { days: 100, from: sowing }
soilPh: [6.5, 7.5]
depthCm: 3
weeks:
  sow: [-8, -2]
autumnWeeks: [-6, -1]
problems: [powdery-mildew, leaf-spot, rust, smut, aphids]
text:
  en:
    name: Barley
    synonyms: [Barleycorn]
    care: Go lightly with nitrogen, as the straw lodges easily and maltsters want low protein. It ripens before wheat; cut when the ears hang down, before they snap off.
    sowing: Drill spring barley as soon as the land is dry enough, and winter barley ahead of the wheat.
    soil: Well limed and drained; it stands salt but is the first cereal to fail on acid land.
    toxic: Too much grain at once gives ruminants acidosis and bloat, and the rough awns can lodge in mouths and eyes.
  es:
    name: Cebada
    synonyms: [Cebada cervecera, Cebada forrajera]
    care: Modera el nitrógeno, porque se encama con facilidad y la maltería quiere poca proteína. Madura antes que el trigo; siega cuando las espigas cuelguen, antes de que se partan.
    sowing: Siembra la de primavera en cuanto haya tempero, y la de invierno antes que el trigo.
    soil: Calizo y drenado; aguanta la sal, pero es el cereal que peor lleva la acidez.
    toxic: Demasiado grano de golpe da acidosis y timpanismo a los rumiantes, y las aristas pueden clavarse en boca y ojos.
  fr:
    name: Orge
    synonyms: [Escourgeon, Paumelle]
    care: Modérez l'azote, car la paille verse vite et les malteurs veulent peu de protéines. Elle mûrit avant le blé ; coupez quand les épis se courbent, avant qu'ils ne cassent.
    sowing: Semez l'orge de printemps dès que la terre est ressuyée, et celle d'hiver avant le blé.
    soil: Chaulé et drainé ; elle tolère le sel mais craint l'acidité plus que toute céréale.
    toxic: Trop de grain d'un coup donne acidose et météorisation aux ruminants, et les barbes peuvent se ficher dans la bouche et les yeux.
  de:
    name: Gerste
    synonyms: [Braugerste, Futtergerste]
    care: Mit Stickstoff sparen, denn das Stroh lagert leicht und Mälzer wollen wenig Eiweiß. Sie reift vor dem Weizen; dreschen, wenn die Ähren nicken, bevor sie abknicken.
    sowing: Sommergerste drillen, sobald der Acker abgetrocknet ist, Wintergerste noch vor dem Weizen.
    soil: Gut gekalkt und durchlässig; Salz verträgt sie, auf saurem Boden versagt sie als erstes Getreide.
    toxic: Zu viel Korn auf einmal übersäuert und bläht Wiederkäuer, und die Grannen können sich in Maul und Augen festsetzen.
  pt:
    name: Cevada
    synonyms: [Cevada cervejeira, Cevada-dística]
    care: Modere o nitrogênio, pois acama com facilidade e a maltaria quer pouca proteína. Amadurece antes do trigo; colha quando as espigas penderem, antes que se quebrem.
    sowing: Semeie a de primavera assim que a terra enxugar, e a de inverno antes do trigo.
    soil: Corrigido e drenado; tolera sal, mas é o cereal que mais sofre com acidez.
    toxic: Grão demais de uma vez dá acidose e timpanismo aos ruminantes, e as aristas podem se cravar na boca e nos olhos.
  it:
    name: Orzo
    synonyms: [Orzo distico, Orzo polistico]
    care: Moderare l'azoto, perché si alletta facilmente e le malterie vogliono poche proteine. Matura prima del grano; mietere quando le spighe si piegano, prima che si spezzino.
    sowing: Seminare quello primaverile appena la terra è in tempera, e quello invernale prima del frumento.
    soil: Calcareo e drenato; tollera il sale ma è il cereale che più soffre l'acidità.
    toxic: Troppa granella in una volta dà acidosi e meteorismo ai ruminanti, e le reste possono conficcarsi in bocca e negli occhi.
  tr:
    name: Arpa
    synonyms: [Yemlik arpa, Maltlık arpa]
    care: Sapı kolay yattığı, maltçı da düşük protein istediği için azotu az verin. Buğdaydan önce olgunlaşır; başaklar boyun bükünce, kırılıp dökülmeden biçin.
    sowing: Yazlık arpayı toprak tava gelir gelmez, kışlık arpayı buğdaydan önce ekin.
    soil: Kireçli ve süzek olmalı; tuza dayanır ama asitli toprakta ilk pes eden tahıldır.
    toxic: Bir kerede fazla tane geviş getirenlerde asidoz ve şişkinlik yapar; kılçıklar ağza ve göze batabilir.
  ar:
    name: شعير
    synonyms: [شعير علفي]
    care: اقتصد في الآزوت لأن سيقانه ترقد بسهولة ولأن المالت يتطلب بروتينًا قليلًا. ينضج قبل القمح، فاحصده حين تنحني السنابل وقبل أن تتقصف.
    sowing: ازرع الشعير الربيعي حالما تجف الأرض بما يكفي، والشتوي قبل القمح.
    soil: كلسية جيدة الصرف؛ يتحمل الملوحة لكنه أول الحبوب فشلًا في الأرض الحامضية.
    toxic: كثرة الحب دفعة واحدة تصيب المجترات بالحماض والنفاخ، وقد ينغرز السفا في الفم والعينين.
