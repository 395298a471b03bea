botanical: Vitis vinifera
family: Vitaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 14
soilPh: [6.0, 7.5]
spacingCm: 200
weeks:
  plantOut: [-4, 3]
autumnWeeks: [0, 5]
problems: [powdery-mildew, downy-mildew, grey-mould, fruit-worms, birds]
text:
  en:
    name: Grape
    synonyms: [Grapevine, Vine]
    care: Cut away most of last season's canes while the vine is fully dormant, before the sap bleeds. In summer tie in the shoots and pull leaves around the bunches so they dry quickly.
    sowing: Plant vines grafted on phylloxera-resistant roots beside wires or a pergola, then shorten each to two buds.
    soil: Gravelly, deep-draining and only modestly fertile, with a rootstock matched to its lime.
    toxic: Grapes, raisins and pomace can cause kidney failure in herding and guard dogs.
  es:
    name: Vid
    synonyms: [Uva, Parra, Cepa]
    care: Quita la mayoría de los sarmientos en pleno reposo, antes de que la cepa llore. En verano ata los pámpanos y deshoja junto a los racimos para que se aireen.
    sowing: Planta injertos sobre pie resistente a la filoxera, junto a alambres o un parral, y rebájalos a dos yemas.
    soil: Cascajoso, permeable y poco fértil, con un patrón adecuado a su caliza.
    toxic: Uvas, pasas y orujo pueden causar fallo renal a los perros pastores y de guarda.
  fr:
    name: Vigne
    synonyms: [Raisin, Treille]
    care: Supprimez la plupart des sarments en plein repos, avant les pleurs. En été, relevez les rameaux et effeuillez autour des grappes pour qu'elles sèchent vite après la pluie.
    sowing: Installez des plants greffés résistant au phylloxéra le long de fils ou d'une treille, puis rabattez à deux yeux.
    soil: Graveleux, drainant et peu fertile, avec un porte-greffe adapté à son calcaire.
    toxic: Raisins frais ou secs et marc peuvent provoquer une insuffisance rénale chez les chiens de troupeau et de garde.
  de:
    name: Weinrebe
    synonyms: [Weintraube, Traube, Rebstock]
    care: In voller Winterruhe die meisten Ruten entfernen, bevor der Stock blutet. Im Sommer die Triebe anheften und die Traubenzone entblättern, damit sie rasch abtrocknet.
    sowing: Reblausfeste Pfropfreben an Drahtrahmen oder Pergola setzen und anschließend auf zwei Augen zurückschneiden.
    soil: Kiesig, durchlässig und nur mäßig nahrhaft, die Unterlage passend zum Kalkgehalt.
    toxic: Trauben, Rosinen und Trester können bei Hüte- und Hofhunden Nierenversagen auslösen.
  pt:
    name: Videira
    synonyms: [Uva, Parreira, Vinha]
    care: Retire a maior parte das varas em plena dormência, antes de a planta chorar. No verão, amarre os ramos e desfolhe em volta dos cachos para que sequem depressa.
    sowing: Plante mudas enxertadas resistentes à filoxera junto a arames ou latada e corte-as a duas gemas.
    soil: Cascalhento, permeável e pouco fértil, com porta-enxerto adequado ao teor de calcário.
    toxic: Uvas, passas e bagaço podem causar falência renal em cães de pastoreio e de guarda.
  it:
    name: Vite
    synonyms: [Uva, Vigna]
    care: Elimina gran parte dei tralci in pieno riposo, prima del pianto. D'estate lega i germogli e sfoglia attorno ai grappoli perché asciughino in fretta dopo la pioggia.
    sowing: Pianta barbatelle innestate su piede resistente alla fillossera, lungo fili o una pergola, e accorciale a due gemme.
    soil: Ghiaioso, drenante e poco fertile, con un portinnesto adatto al suo calcare.
    toxic: Uva, uvetta e vinacce possono causare insufficienza renale nei cani da pastore e da guardia.
  tr:
    name: Üzüm
    synonyms: [Asma, Bağ, Omca]
    care: Asma ağlamaya başlamadan, tam uykudayken çubukların çoğunu kesin. Yazın sürgünleri bağlayın ve salkımlar çabuk kurusun diye çevrelerindeki yaprakları alın.
    sowing: Filokseraya dayanıklı anaca aşılı fidanları tel veya çardak dibine dikip iki göz üzerinden kesin.
    soil: Çakıllı, süzek ve orta kuvvette toprak; anacı kireç oranına göre seçin.
    toxic: Yaş üzüm, kuru üzüm ve cibre çoban ve bekçi köpeklerinde böbrek yetmezliği yapabilir.
  ar:
    name: العنب
    synonyms: [كرمة, دالية, عريشة]
    care: أزل معظم قصبات الموسم الماضي في تمام السكون قبل أن تدمع الكرمة. اربط الأفرع صيفًا وخفّف الورق حول العناقيد لتجف سريعًا.
    sowing: اغرس شتلات مطعّمة على أصل مقاوم للفيلوكسيرا قرب أسلاك أو عريشة، ثم قصّرها إلى برعمين.
    soil: حصوية جيدة الصرف متوسطة الخصوبة، مع أصل يلائم نسبة الكلس فيها.
    toxic: قد يسبب العنب والزبيب والتفل فشلًا كلويًا لكلاب الرعي والحراسة.
